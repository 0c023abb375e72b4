import {
  applyPlan,
  getCartSaving,
  isPlanApplied,
  listReplacedLines,
} from '@medunitsa/domain/cart/cartPlans';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Plan, PlanningResult } from '@medunitsa/domain/planning/planPurchase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTradeNames } from '../../components/cart/lineText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { Separator } from '../../components/common/Separator';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Row';
import { useOpenCart } from '../../hooks/useOpenCart';
import { playTapFeedback } from '../../services/haptics';
import { editCartWithUndo, useCartStore } from '../../store/cartStore';
import { useCity } from '../../store/preferencesStore';
import { PlanStopSection } from './PlanStopSection';
import { PlanTags } from './PlanTags';
import { UncoveredItems } from './UncoveredItems';

interface Props {
  plan: Plan;
  planning: PlanningResult;
  isForCart: boolean;
}

export function PlanOption({ plan, planning, isForCart }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const cityId = useCity().id;
  const cart = useCartStore();
  const openCart = useOpenCart();
  const replacedLines = listReplacedLines(cart, cityId, plan);
  const isApplied = isPlanApplied(cart, cityId, plan);
  const isComplete = plan.uncoveredItems.length === 0;
  const title = t('stopCount', { count: plan.stops.length });

  function selectPlan(): void {
    const names = formatTradeNames(plan.uncoveredItems.map((item) => item.pack));
    const message = isComplete ? t('applied') : t('appliedWithout', { names });
    if (!editCartWithUndo((currentCart) => applyPlan(currentCart, cityId, plan), message)) return;
    playTapFeedback();
    openCart();
  }

  return (
    <Card testID="plan" isHighlighted={plan === planning.plans.at(-1)}>
      <Row wraps justify="space-between">
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text variant="price" color="brand">
          {formatRoubles(plan.total)}
        </Text>
      </Row>
      <PlanTags
        plan={plan}
        planning={planning}
        cartSaving={isForCart ? getCartSaving(cart, cityId, plan) : 0}
      />
      <Separator />
      {plan.stops.map((stop) => (
        <PlanStopSection key={stop.pharmacy.id} stop={stop} replacedLines={replacedLines} />
      ))}
      {!isComplete && (
        <UncoveredItems
          text={t(isForCart ? 'uncoveredInCart' : 'uncoveredInList')}
          items={plan.uncoveredItems}
        />
      )}
      {!isForCart && !isApplied && replacedLines.length > 0 && (
        <Text color="textSecondary">
          {t('replacesCartLines', { names: formatTradeNames(replacedLines) })}
        </Text>
      )}
      {isApplied ? (
        <Button variant="tinted" icon="checkmark" label={t('current')} onPress={openCart} />
      ) : (
        <Button
          label={t('apply')}
          accessibilityLabel={`${t('apply')}: ${title}`}
          onPress={selectPlan}
        />
      )}
    </Card>
  );
}
