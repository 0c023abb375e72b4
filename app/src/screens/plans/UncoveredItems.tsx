import type { ListItemOffers } from '@medunitsa/domain/contract/listSearch';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Notice } from '../../components/feedback/Notice';
import { Column } from '../../components/layout/Column';
import { formatPackDescription } from '../../components/medicines/packText';
import { palette, radii, spacing } from '../../theme';

interface Props {
  text: string;
  items: readonly ListItemOffers[];
}

/** Items that no plan covers, each leading to its offers. */
export function UncoveredItems({ text, items }: Props): ReactElement {
  const { t } = useTranslation('plans');
  const navigation = useNavigation();
  return (
    <Notice tone="warning" icon="alert-circle-outline" text={text}>
      {items.map(({ medicineId, pack }) => (
        <Touchable
          key={medicineId}
          aria-label={`${t('find')}: ${pack.tradeName}, ${formatPackDescription(pack)}`}
          onPress={() => navigation.navigate('Offers', { medicineId })}
          style={styles.item}
        >
          <Column fills>
            <Text weight="medium">{pack.tradeName}</Text>
            <Text variant="caption" color="textSecondary">
              {formatPackDescription(pack)}
            </Text>
          </Column>
          <Icon name="search" />
        </Touchable>
      ))}
    </Notice>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: palette.card,
  },
});
