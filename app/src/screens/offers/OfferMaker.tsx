import type { Pack } from '@medunitsa/domain/contract/catalogue';
import type { OfferRow } from '@medunitsa/domain/offers/offerRows';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Row } from '../../components/layout/Row';
import { formatMakerStock } from './formatMakerStock';

interface Props {
  row: OfferRow;
  pack: Pack;
  isExpanded: boolean;
  onToggle: () => void;
}

/** Names the row's maker and quantity. A button when the pharmacy has other makers too. */
export function OfferMaker({ row, pack, isExpanded, onToggle }: Props): ReactElement {
  const { t } = useTranslation('offers');
  const stock = formatMakerStock(pack, row.offer);
  const stockText = <Text variant="caption">{stock}</Text>;
  if (row.otherOffers.length === 0) return <View style={styles.container}>{stockText}</View>;

  const { name, address } = row.pharmacy;
  const otherOffers = t('row.otherOffers', { count: row.otherOffers.length });
  return (
    <Touchable
      aria-label={t('row.otherOffersLabel', { stock, otherOffers, name, address })}
      aria-expanded={isExpanded}
      onPress={onToggle}
      style={styles.container}
    >
      {stockText}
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
  container: { flexGrow: 1, flexBasis: 140, justifyContent: 'center' },
  link: { flexShrink: 1 },
});
