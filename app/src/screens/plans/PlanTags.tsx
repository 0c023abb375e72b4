import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Kopecks } from '@medunitsa/domain/money/kopecks';
import type { Plan, PlanningResult } from '@medunitsa/domain/planning/planPurchase';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/common/Tag';
import { Row } from '../../components/layout/Row';

interface Props {
  plan: Plan;
  planning: PlanningResult;
  /** Negative when the plan costs more than the cart; 0 for a list's plan. */
  cartSaving: Kopecks;
}

export function PlanTags({ plan, planning, cartSaving }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const { coveredCount, uncoveredItems, saving } = plan;
  const isComplete = uncoveredItems.length === 0;
  // A cart of four or more pharmacies can cost less than any plan.
  const isCheapest =
    planning.isExact && isComplete && plan === planning.plans.at(-1) && cartSaving >= 0;
  const baseline = planning.plans.find((other) => other.coveredCount === coveredCount) ?? plan;
  const cartDifference = formatRoubles(Math.abs(cartSaving));
  return (
    <Row wraps gap="xs">
      <Tag
        tone={isComplete ? 'brand' : 'warning'}
        label={t('coverage', { coveredCount, itemCount: coveredCount + uncoveredItems.length })}
      />
      {isCheapest && <Tag tone="success" label={t('cheapest')} />}
      {cartSaving > 0 && (
        <Tag tone="success" label={t('cheaperThanCart', { amount: cartDifference })} />
      )}
      {cartSaving < 0 && (
        <Tag tone="warning" label={t('dearerThanCart', { amount: cartDifference })} />
      )}
      {saving > 0 && cartSaving === 0 && (
        <Tag
          tone="success"
          label={t('savingOverStops', {
            amount: formatRoubles(saving),
            count: baseline.stops.length,
          })}
        />
      )}
    </Row>
  );
}
