import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutter } from '../../hooks/useGutter';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, palette, spacing } from '../../theme';
import { MaxFontScaleContext } from '../common/fontScaleContext';
import { IconButton } from '../common/IconButton';
import { HeaderTitles, type HeaderTitlesProps } from './HeaderTitles';

interface Props extends HeaderTitlesProps {
  /** `IconButton`s for the right edge. */
  actions?: ReactNode;
}

export function ScreenHeader({ actions, ...titleProps }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const padding = { paddingTop: insets.top, paddingHorizontal: useGutter() - spacing.lg };
  const { isRoot } = titleProps;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={[styles.header, padding]}>
        <View style={[styles.bar, isRoot && styles.rootBar]}>
          {!isRoot && (
            <IconButton
              icon="arrow-back"
              color="text"
              label={t('back')}
              onPress={navigation.goBack}
            />
          )}
          <HeaderTitles {...titleProps} />
          <View style={styles.actions}>{actions}</View>
        </View>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  rootBar: { paddingLeft: spacing.lg },
  actions: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
