import { getCartSaving, isPlanApplied } from '@medunitsa/domain/cart/cartPlans';
import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import type { Plan } from '@medunitsa/domain/planning/planPurchase';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePlans } from '../../hooks/usePlans';
import { DOT_SEPARATOR } from '../../i18n/textFormat';
import { useCartStore } from '../../store/cartStore';
import { useCity } from '../../store/preferencesStore';
import { palette } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Decoration } from '../layout/Decoration';
import { Row } from '../layout/Row';

interface Props {
  /** Must keep its identity between renders: each new array runs the planner. */
  items: ListItemOffers[];
  /** Absent when `items` are the cart's. */
  listId?: string;
}

/** Summarises the plans for `items` and opens the Plans screen. */
export function PlansCard({ items, listId }: Props): ReactElement | null {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  const city = useCity();
  const cart = useCartStore();
  // A stepper tap renders before the planner runs.
  const plannedItems = useDeferredValue(items);
  const { plans } = usePlans(plannedItems);
  if (plannedItems.every((item) => item.offers.length === 0)) return null;

  function describeBenefit(plan: Plan): string | null {
    if (isPlanApplied(cart, city.id, plan)) return t('current');
    const saving = listId === undefined ? getCartSaving(cart, city.id, plan) : plan.saving;
    return saving > 0 ? t('saving', { amount: formatRoubles(saving) }) : null;
  }

  return (
    <Card
      testID="plans-card"
      onPress={() => navigation.navigate('Plans', listId === undefined ? undefined : { listId })}
      style={styles.card}
    >
      <Row>
        <Decoration>
          <Icon name="sparkles" />
        </Decoration>
        <Text variant="header" color="brand" style={styles.title}>
          {t('title')}
        </Text>
        <Icon name="chevron-forward" />
      </Row>
      {plans.length === 0 && <Text>{t('noPlans.title')}</Text>}
      {plans.map((plan) => {
        const benefit = describeBenefit(plan);
        return (
          <Row key={plan.stops.length} wraps align="flex-start" justify="space-between">
            <Column style={styles.description}>
              <Text>
                <Text weight="medium">{t('stopCount', { count: plan.stops.length })}</Text>
                {DOT_SEPARATOR}
                {t('shortCoverage', {
                  coveredCount: plan.coveredCount,
                  itemCount: plannedItems.length,
                })}
              </Text>
              {benefit !== null && (
                <Text variant="caption" weight="medium" color="brand">
                  {benefit}
                </Text>
              )}
            </Column>
            <Text weight="semibold">{formatRoubles(plan.total)}</Text>
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: palette.brandBorder, backgroundColor: palette.brandTint },
  title: { flex: 1 },
  description: { flexShrink: 1 },
});
