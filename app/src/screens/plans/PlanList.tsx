import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/feedback/Notice';
import { FilterPills } from '../../components/filters/FilterPills';
import { Column } from '../../components/layout/Column';
import { usePlans } from '../../hooks/usePlans';
import { NoPlans } from './NoPlans';
import { PlanOption } from './PlanOption';
import { ReachPills } from './ReachPills';

interface Props {
  items: ListItemOffers[];
  isForCart: boolean;
}

export function PlanList({ items, isForCart }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const planning = usePlans(items);
  return (
    <>
      <Column>
        <ReachPills />
        <FilterPills />
      </Column>
      {planning.plans.length === 0 && <NoPlans items={items} />}
      {!planning.isExact && <Notice icon="information-circle-outline" text={t('approximate')} />}
      {planning.plans.map((plan) => (
        <PlanOption key={plan.stops.length} plan={plan} planning={planning} isForCart={isForCart} />
      ))}
    </>
  );
}
