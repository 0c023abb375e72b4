import { isGroupLocked, type CartGroup } from '@medunitsa/domain/cart/cart';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import { Fragment, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineSummary } from '../../components/cart/LineSummary';
import { PrescriptionReminder } from '../../components/cart/PrescriptionReminder';
import { TotalRow } from '../../components/cart/TotalRow';
import { Card } from '../../components/common/Card';
import { Separator } from '../../components/common/Separator';
import { Tag } from '../../components/common/Tag';
import { StalePriceTag } from '../../components/offers/StalePriceTag';
import { PharmacyContact } from '../../components/pharmacies/PharmacyContact';
import { useCity } from '../../store/preferencesStore';
import { EditableLine } from './EditableLine';
import { GroupNotice } from './GroupNotice';

interface Props {
  group: CartGroup;
  isStale: boolean;
}

/** Memoised so that typing in the order form does not render every line. */
export const GroupCard = memo(function GroupCard({ group, isStale }: Props): ReactElement {
  const { t } = useTranslation('cart');
  const city = useCity();
  const { pharmacy, lines } = group;
  return (
    <Card testID="cart-group">
      <PharmacyContact pharmacy={pharmacy} callSubject={{ kind: 'items', lines }} />
      {pharmacy.cityId !== city.id && (
        <Tag tone="warning" icon="location-outline" label={t('group.otherCity')} />
      )}
      <GroupNotice group={group} />
      {lines.map((line) => (
        <Fragment key={line.medicineId}>
          <Separator />
          {isGroupLocked(group) ? (
            <LineSummary line={line} />
          ) : (
            <EditableLine line={line} pharmacyId={pharmacy.id} />
          )}
        </Fragment>
      ))}
      <Separator />
      <PrescriptionReminder lines={lines} />
      {isStale && <StalePriceTag />}
      <TotalRow label={t('group.subtotal')} total={sumLineTotals(lines)} />
    </Card>
  );
});
