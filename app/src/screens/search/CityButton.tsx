import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useCity } from '../../store/preferencesStore';
import { MAX_BAR_FONT_SCALE, spacing } from '../../theme';

export function CityButton(): ReactElement {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const city = useCity();
  return (
    <Touchable
      aria-label={t('changeCity', { city: city.name })}
      onPress={() => navigation.navigate('RegionPicker')}
      style={styles.button}
    >
      <Icon name="location" size={22} color="textInverse" />
      <Text
        variant="price"
        color="textInverse"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.name}
      >
        {city.name}
      </Text>
      <Icon name="chevron-down" size={18} color="textInverse" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    maxWidth: '100%',
  },
  name: { flexShrink: 1 },
});
