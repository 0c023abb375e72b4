import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { palette, spacing } from '../../theme';
import { Tag } from '../common/Tag';
import { Column } from '../layout/Column';
import { useTextColumnStyle } from '../layout/useTextColumnStyle';
import { PharmacyHeading } from '../pharmacies/PharmacyHeading';
import { OfferActions } from './OfferActions';
import { OfferPrice } from './OfferPrice';
import { OfferStock } from './OfferStock';
import { OtherOfferLine } from './OtherOfferLine';

interface Props {
  row: OfferRow;
  pack: Pack;
  /** The whole list in display order, from which a call offers the next pharmacy. */
  rows: readonly OfferRow[];
  distanceLabel: string | undefined;
  isCheapest: boolean;
  isNearest: boolean;
  isExpanded: boolean;
  onToggle: (pharmacyId: string) => void;
}

export const OfferListRow = memo(function OfferListRow({
  row,
  pack,
  rows,
  distanceLabel,
  isCheapest,
  isNearest,
  isExpanded,
  onToggle,
}: Props): ReactElement {
  const { t } = useTranslation('offers');
  const { pharmacy, offer } = row;
  const pharmacyStyle = useTextColumnStyle(140);
  return (
    <View testID="offer-row" style={styles.row}>
      <View style={styles.line}>
        <View style={pharmacyStyle}>
          <PharmacyHeading pharmacy={pharmacy} distanceLabel={distanceLabel} />
        </View>
        <View style={styles.price}>
          <Column gap="xs">
            {isCheapest && <Tag tone="success" label={t('row.cheapest')} style={styles.tag} />}
            {isNearest && <Tag tone="info" label={t('row.nearest')} style={styles.tag} />}
          </Column>
          <OfferPrice price={offer.price} pack={pack} />
        </View>
      </View>
      <View style={styles.line}>
        <OfferStock
          row={row}
          pack={pack}
          isExpanded={isExpanded}
          onToggle={() => onToggle(pharmacy.id)}
        />
        <OfferActions row={row} pack={pack} rows={rows} />
      </View>
      {isExpanded &&
        row.otherOffers.map((otherOffer) => (
          <OtherOfferLine
            key={otherOffer.medicineId}
            pharmacy={pharmacy}
            pack={pack}
            offer={otherOffer}
          />
        ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  price: { alignItems: 'flex-end', paddingBottom: 2 },
  tag: { alignSelf: 'flex-end' },
});
