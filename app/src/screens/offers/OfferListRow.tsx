import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Tag } from '../../components/common/Tag';
import { PharmacyHeading } from '../../components/pharmacies/PharmacyHeading';
import { useNow } from '../../hooks/useNow';
import { palette, spacing } from '../../theme';
import { OfferActions } from './OfferActions';
import { OfferMaker } from './OfferMaker';
import { OfferPrice } from './OfferPrice';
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
  const isStale = isPriceStale(offer.updatedAt, useNow());
  return (
    <View testID="offer-row" style={styles.row}>
      {(isCheapest || isNearest || isStale) && (
        <View style={styles.tags}>
          {isCheapest && <Tag tone="success" label={t('row.cheapest')} />}
          {isNearest && <Tag tone="info" label={t('row.nearest')} />}
          {isStale && <Tag tone="warning" label={t('row.stale')} />}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.pharmacy}>
          <PharmacyHeading pharmacy={pharmacy} distanceLabel={distanceLabel} />
        </View>
        <OfferPrice price={offer.price} pack={pack} />
      </View>
      <View style={styles.line}>
        <OfferMaker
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
    paddingVertical: spacing.sm,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
  pharmacy: { flexGrow: 1, flexBasis: 180 },
});
