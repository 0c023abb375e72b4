import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';

interface Props {
  icon: IconName;
  title: string;
  description: ReactNode;
  tone?: Tone;
  /** Buttons for the next step. */
  children?: ReactNode;
}

/** The empty, error or offline state of a screen. */
export function StatusMessage({ icon, title, description, tone, children }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IconDisc icon={icon} size={80} tone={tone} />
      <Text role="heading" variant="section" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {description}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxxl,
  },
  text: { alignSelf: 'stretch' },
});
