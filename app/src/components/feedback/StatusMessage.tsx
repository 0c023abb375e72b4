import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import type { IconName } from '../common/Icon';
import { IconDisc } from '../common/IconDisc';
import { Text } from '../common/Text';
import { Decoration } from '../layout/Decoration';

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
      <Decoration>
        <IconDisc icon={icon} size={80} tone={tone} />
      </Decoration>
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.description}>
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
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.lg,
  },
  title: { alignSelf: 'stretch' },
  description: { alignSelf: 'stretch', marginBottom: spacing.sm },
});
