import { listCoveredSelections, type CallCandidate } from '@medunitsa/domain/calls/callTargets';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { sumLineTotals } from '@medunitsa/domain/money/kopecks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { Column } from '../layout/Column';
import { Row } from '../layout/Row';
import { useTextColumnStyle } from '../layout/useTextColumnStyle';
import { PharmacySummary } from '../pharmacies/PharmacySummary';
import { CallButton } from './CallButton';
import type { CallSubject } from './callSubject';

interface Props {
  title: string;
  /** Shown in place of the card when `candidate` is null. */
  emptyText: string;
  candidate: CallCandidate | null;
  subject: CallSubject | undefined;
}

/** Another pharmacy to call about the same subject. */
export function CandidateCard({ title, emptyText, candidate, subject }: Props): ReactElement {
  const { t } = useTranslation('call');
  const pharmacyStyle = useTextColumnStyle(130);
  const formatDistanceLabel = useDistanceFormatter();
  if (!candidate) return <Text color="textSecondary">{emptyText}</Text>;

  const { pharmacy, distanceKm } = candidate;
  const coveredLines = listCoveredSelections(candidate).map(({ offer, qty }) => ({
    price: offer.price,
    qty,
  }));
  return (
    <Card testID="call-candidate" style={styles.card}>
      <Text role="heading" variant="caption" weight="semibold" color="textSecondary">
        {title}
      </Text>
      <Row wraps justify="flex-end">
        <Column style={pharmacyStyle}>
          <PharmacySummary pharmacy={pharmacy} distanceLabel={formatDistanceLabel(distanceKm)} />
        </Column>
        <Row gap="md">
          <Column>
            {coveredLines.length > 0 && (
              <Text variant="header" align="right">
                {formatRoubles(sumLineTotals(coveredLines))}
              </Text>
            )}
            {subject?.kind === 'list' && (
              <Text variant="caption" color="textSecondary" align="right">
                {t('coverage', {
                  coveredCount: coveredLines.length,
                  itemCount: subject.items.length,
                })}
              </Text>
            )}
          </Column>
          <CallButton pharmacy={pharmacy} subject={subject} />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
