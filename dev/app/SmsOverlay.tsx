import { IconButton } from '@medunitsa/app/components/common/IconButton';
import { Text } from '@medunitsa/app/components/common/Text';
import { palette, radii, shadows, spacing } from '@medunitsa/app/theme/index';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIncomingSms } from './useIncomingSms';

/** Shows each SMS from the dev server over the app, like a phone's notification. */
export function SmsOverlay({ inboxUrl }: { inboxUrl: string }): ReactElement | null {
  const { message, dismissMessage } = useIncomingSms(inboxUrl);
  if (!message) return null;
  return (
    <View testID="sms-notification" style={styles.notification}>
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          SMS на {message.phone}
        </Text>
        <Text weight="medium">{message.text}</Text>
      </View>
      <IconButton icon="close" color="textSecondary" label="Скрыть SMS" onPress={dismissMessage} />
    </View>
  );
}

const styles = StyleSheet.create({
  notification: {
    position: 'absolute',
    top: Constants.statusBarHeight + spacing.xs,
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: palette.brandBorder,
    borderRadius: radii.card,
    backgroundColor: palette.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  texts: { flex: 1, padding: spacing.md, pointerEvents: 'none' },
});
