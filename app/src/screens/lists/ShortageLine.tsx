import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { joinPackParts } from '../../components/medicines/packText';
import { spacing } from '../../theme';

interface Props {
  item: ListItemOffers;
  /** Less than `item.qty`. */
  available: number;
}

/** A missing or short item. Opens its analogues. */
export function ShortageLine({ item: { medicineId, pack, qty }, available }: Props): ReactElement {
  const { t } = useTranslation('lists', { keyPrefix: 'results' });
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Analogues', { medicineId })} style={styles.line}>
      <Column style={styles.description}>
        <Text>{joinPackParts(pack.tradeName, pack.dosage, pack.packLabel)}</Text>
        <Text variant="caption" weight="medium" color="warning">
          {available > 0 ? t('short', { available, qty }) : t('missing')}
        </Text>
      </Column>
      <Row gap="xs">
        <Text variant="caption" weight="medium" color="analogue">
          {t('analogues')}
        </Text>
        <Icon name="chevron-forward" size={14} color="analogue" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
