import type { Order } from '@medunitsa/domain/contract/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useGutter } from '../../hooks/useGutter';
import { MAX_TAB_FONT_SCALE, palette, spacing } from '../../theme';
import { ORDER_CATEGORIES, selectCategoryOrders, type OrderCategory } from './orderCategories';

interface Props {
  orders: readonly Order[];
  selectedCategory: OrderCategory;
  onSelect: (category: OrderCategory) => void;
}

export function OrderTabs({ orders, selectedCategory, onSelect }: Props): ReactElement {
  const { t } = useTranslation('orders');
  const paddingHorizontal = useGutter() - spacing.md;
  return (
    <View role="tablist" style={[styles.tabs, { paddingHorizontal }]}>
      {ORDER_CATEGORIES.map((category) => {
        const isSelected = category === selectedCategory;
        const orderCount = selectCategoryOrders(orders, category).length;
        return (
          <Touchable
            key={category}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(category)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              weight="medium"
              color={isSelected ? 'brand' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
            >
              {t('tabLabel', { name: t(`tabs.${category}`), orderCount })}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: palette.card },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 2,
    borderColor: palette.transparent,
  },
  selectedTab: { borderColor: palette.brand },
});
