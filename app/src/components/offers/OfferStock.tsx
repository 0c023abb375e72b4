import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Row } from '../layout/Row';
import { useTextColumnStyle } from '../layout/useTextColumnStyle';
import { formatMakerStock } from './formatMakerStock';
import { MakerStock } from './MakerStock';

interface Props {
  row: OfferRow;
  pack: Pack;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The row's maker, quantity and stale warning. A button when the pharmacy has other makers too. */
export function OfferStock({ row, pack, isExpanded, onToggle }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const style = [useTextColumnStyle(120), styles.container];
  const staleWarning = isPriceStale(row.offer.updatedAt, useNow()) ? t('row.stale') : null;
  const stockLines = (
    <>
      {staleWarning !== null && (
        <Text variant="caption" weight="medium" color="warning">
          {staleWarning}
        </Text>
      )}
      <MakerStock pack={pack} offer={row.offer} />
    </>
  );
  if (row.otherOffers.length === 0) return <View style={style}>{stockLines}</View>;

  const { name, address } = row.pharmacy;
  const stock = formatMakerStock(pack, row.offer);
  const otherOffers = t('row.otherOffers', { count: row.otherOffers.length });
  return (
    <Touchable
      aria-label={[staleWarning, stock, otherOffers, name, address].filter(Boolean).join(', ')}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={style}
    >
      {stockLines}
      <Row gap="xs">
        <Text variant="caption" weight="medium" color="brand" style={styles.link}>
          {otherOffers}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  link: { flexShrink: 1 },
});
