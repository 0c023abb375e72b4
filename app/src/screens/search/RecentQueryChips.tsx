import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { Column } from '../../components/layout/Column';
import { Row } from '../../components/layout/Row';
import type { RecentQuery } from '../../store/recentQueriesStore';
import { palette, radii, spacing } from '../../theme';

interface Props {
  queries: readonly RecentQuery[];
  onPick: (query: RecentQuery) => void;
  onClear: () => void;
}

export function RecentQueryChips({ queries, onPick, onClear }: Props): ReactElement {
  const { t } = useTranslation('search');
  return (
    <Column gap="xs">
      <Row wraps justify="space-between">
        <Text role="heading" variant="section">
          {t('recent.title')}
        </Text>
        <Button
          isCompact
          variant="plain"
          label={t('recent.clear')}
          accessibilityLabel={t('recent.clearLabel')}
          onPress={onClear}
          style={styles.clearButton}
        />
      </Row>
      <Row wraps>
        {queries.map((query) => (
          <Touchable
            key={query.tradeName}
            testID="recent-query"
            onPress={() => onPick(query)}
            style={styles.chip}
          >
            <Icon name="time-outline" size={16} color="textSecondary" />
            <Text weight="medium" style={styles.label}>
              {query.tradeName}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: palette.brandBorder,
    borderRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  label: { flexShrink: 1 },
});
