import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneBackground, radii, spacing, type Tone } from '../../theme';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Decoration } from '../layout/Decoration';
import { Row } from '../layout/Row';

interface Props {
  icon: IconName;
  text: string;
  title?: string;
  tone?: Tone;
  /** Buttons shown below the text. */
  children?: ReactNode;
}

export function Notice({ icon, text, title, tone = 'brand', children }: Props): ReactElement {
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: getToneBackground(tone) }]}
    >
      <Row gap="md" align="flex-start">
        <Decoration>
          <Icon name={icon} color={tone} />
        </Decoration>
        <Column fills>
          {title !== undefined && (
            <Text variant="cardTitle" color={tone}>
              {title}
            </Text>
          )}
          <Text color={tone}>{text}</Text>
        </Column>
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
});
