import type { Order } from '@medunitsa/domain/contract/orders';
import { buildTimeline, type TimelineStep } from '@medunitsa/domain/orders/orderTimeline';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/common/Card';
import { Icon, type IconName } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Row';
import { palette, spacing, type PaletteColor } from '../../theme';
import { formatOrderTime } from './orderTimeText';

interface StepAppearance {
  icon: IconName;
  nodeColor: PaletteColor;
  textColor: PaletteColor;
}

const STEP_APPEARANCES: Record<TimelineStep['progress'], StepAppearance> = {
  done: { icon: 'checkmark-circle', nodeColor: 'success', textColor: 'text' },
  current: { icon: 'radio-button-on', nodeColor: 'brand', textColor: 'brand' },
  upcoming: { icon: 'ellipse', nodeColor: 'border', textColor: 'textSecondary' },
  failed: { icon: 'close-circle', nodeColor: 'dangerSolid', textColor: 'danger' },
};

export function Timeline({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation('orders');
  const steps = buildTimeline(order);
  return (
    <Card style={styles.card}>
      {steps.map(({ status, progress, changedAt }, index) => {
        const { icon, nodeColor, textColor } = STEP_APPEARANCES[progress];
        const hasNextStep = index < steps.length - 1;
        const isUpcoming = progress === 'upcoming';
        const isPastSubmission = status === 'submitted' && progress === 'done';
        const state = t(isPastSubmission ? 'submittedStep' : `states.${status}`);
        return (
          <View key={status} style={styles.step}>
            <View style={styles.rail}>
              <Icon name={icon} size={22} color={nodeColor} />
              {hasNextStep && (
                <View style={[styles.connector, progress === 'done' && styles.doneConnector]} />
              )}
            </View>
            <Row
              wraps
              gap="xs"
              align="baseline"
              justify="space-between"
              style={[styles.texts, hasNextStep && styles.spacedTexts]}
            >
              <Text
                variant="cardTitle"
                weight={isUpcoming ? 'regular' : 'medium'}
                color={textColor}
                style={styles.state}
              >
                {state}
              </Text>
              <Text variant="caption" color="textSecondary">
                {changedAt === null ? t('upcomingStep') : formatOrderTime(order, changedAt)}
              </Text>
            </Row>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0 },
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: palette.border },
  doneConnector: { backgroundColor: palette.success },
  texts: { flex: 1 },
  spacedTexts: { paddingBottom: spacing.lg },
  state: { maxWidth: '100%' },
});
