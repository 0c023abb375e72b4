import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, palette, spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface Props {
  title: string;
  subtitle?: string;
  /** `IconButton`s for the right edge. */
  actions?: ReactNode;
  /** A tab's header: a larger title at the left and no back button. */
  isRoot?: boolean;
}

export function ScreenHeader({ title, subtitle, actions, isRoot }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const textProps = {
    align: isRoot ? 'left' : 'center',
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <View style={[styles.bar, isRoot && styles.rootBar]}>
        {!isRoot && (
          <IconButton
            icon="arrow-back"
            color="text"
            label={t('back')}
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant={isRoot ? 'price' : 'header'} {...textProps}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary" {...textProps}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: spacing.xs },
  rootBar: { paddingLeft: spacing.lg },
  titles: { flex: 1 },
  actions: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
});
