import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/common/Text';
import { spacing } from '../../theme';

export function SectionTitle({ title }: { title: string }): ReactElement {
  return (
    <Text role="heading" variant="header" style={styles.title}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm },
});
