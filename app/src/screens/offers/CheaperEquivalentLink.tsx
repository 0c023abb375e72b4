import type { PricedPack } from '@medunitsa/domain/contract/catalogue';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Decoration } from '../../components/layout/Decoration';
import { formatUnitPrice, joinPackParts } from '../../components/medicines/packText';
import { palette, spacing } from '../../theme';

export function CheaperEquivalentLink({ pack }: { pack: PricedPack }): ReactElement | null {
  const { t } = useTranslation('offers', { keyPrefix: 'cheaperEquivalent' });
  const navigation = useNavigation();
  const { medicineId, lowestPrice } = pack;
  const unitPrice = lowestPrice === null ? null : formatUnitPrice(lowestPrice, pack);
  if (unitPrice === null) return null;
  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push('Offers', { medicineId }))}
      style={styles.link}
    >
      <Decoration>
        <Icon name="trending-down" size={18} color="analogue" />
      </Decoration>
      <Column fills>
        <Text variant="caption" weight="semibold" color="analogue">
          {t('title', { name: joinPackParts(pack.tradeName, pack.packLabel) })}
        </Text>
        <Text variant="caption" color="analogue">
          {t('description', { unitPrice })}
        </Text>
      </Column>
      <Icon name="chevron-forward" size={16} color="analogue" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // As wide as the rows below it.
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: palette.analogueTint,
  },
});
