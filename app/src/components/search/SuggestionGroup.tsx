import type { Suggestion } from '@medunitsa/domain/contract/suggestions';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCity } from '../../store/preferencesStore';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Separator } from '../common/Separator';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { Column } from '../layout/Column';
import { HighlightedText } from './HighlightedText';

interface Props {
  suggestions: readonly Suggestion[];
  onPick: (suggestion: Suggestion) => void;
}

export function SuggestionGroup({ suggestions, onPick }: Props): ReactElement {
  const { t } = useTranslation('search');
  const city = useCity();
  return (
    <Card style={styles.card}>
      {suggestions.map((suggestion, index) => (
        <Fragment key={suggestion.medicineId}>
          {index > 0 && <Separator />}
          <Touchable testID="suggestion" onPress={() => onPick(suggestion)} style={styles.row}>
            <Column fills>
              <HighlightedText
                variant="header"
                text={suggestion.tradeName}
                ranges={suggestion.tradeNameRanges}
              />
              {suggestion.ingredientText !== '' &&
                suggestion.ingredientText !== suggestion.tradeName && (
                  <HighlightedText
                    variant="caption"
                    color="textSecondary"
                    text={suggestion.ingredientText}
                    ranges={suggestion.ingredientRanges}
                  />
                )}
              {!suggestion.isInStock && (
                <Text variant="caption" weight="medium" color="warning">
                  {t('outOfStock', { city: city.namePrepositional })}
                </Text>
              )}
            </Column>
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Touchable>
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.md },
});
