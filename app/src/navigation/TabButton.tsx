import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { MAX_TAB_FONT_SCALE, palette } from '../theme';
import type { TabRoutes } from './routes';

const TAB_ICONS = {
  Search: 'search',
  Favourites: 'star',
  Lists: 'reader',
  Account: 'person',
} as const;

interface Props {
  routeName: keyof TabRoutes;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ routeName, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const icon = TAB_ICONS[routeName];
  const label = t(`tabs.${routeName}`);
  const color = isSelected ? 'brand' : 'text';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.iconPill, isSelected && styles.selectedPill]}>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  iconPill: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 36,
    borderRadius: 18,
    overflow: 'hidden',
  },
  selectedPill: { backgroundColor: palette.brandTint },
});
