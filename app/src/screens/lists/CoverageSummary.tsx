import type { ListRow } from '@medunitsa/domain/lists/listRows';
import { formatRoubles } from '@medunitsa/domain/money/formatRoubles';
import { isPriceStale } from '@medunitsa/domain/offers/staleness';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Tag } from '../../components/common/Tag';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import { StalePriceTag } from '../../components/offers/StalePriceTag';
import { useNow } from '../../hooks/useNow';

interface Props {
  row: ListRow;
  isExpanded: boolean;
  onToggle: () => void;
}

/** The covered count and the subtotal, as the button that expands a result's items. */
export function CoverageSummary({ row, isExpanded, onToggle }: Props): ReactElement {
  const { t } = useTranslation('lists');
  const now = useNow();
  const { coveredCount, subtotal, bestOffers } = row;
  const itemCount = bestOffers.length;
  const isComplete = coveredCount === itemCount;
  const isStale = bestOffers.some((offer) => offer !== null && isPriceStale(offer.updatedAt, now));
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onToggle()}>
      <Row wraps align="flex-start" justify="space-between">
        <Column gap="xs" style={styles.coverage}>
          <Tag
            tone={isComplete ? 'success' : 'warning'}
            icon={isComplete ? 'checkmark-circle' : 'alert-circle'}
            label={t('results.coverage', { coveredCount, itemCount })}
          />
          {isStale && <StalePriceTag />}
          <Row gap="xs">
            <Text weight="medium" color="brand">
              {t(isExpanded ? 'results.hideDetails' : 'results.showDetails')}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} />
          </Row>
        </Column>
        {coveredCount > 0 && <Text variant="price">{formatRoubles(subtotal)}</Text>}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  coverage: { flexShrink: 1 },
});
