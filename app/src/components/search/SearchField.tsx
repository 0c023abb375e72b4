import { MAX_QUERY_LENGTH } from '@medunitsa/domain/contract/limits';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { useIsOffline } from '../../store/connectivityStore';
import { MAX_BAR_FONT_SCALE, palette, radii, spacing, textStyles } from '../../theme';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { useIsNarrowLayout } from '../layout/useIsNarrowLayout';
import { useIsFetchingSuggestions } from './useSuggestionsQuery';

interface Props {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

/** Read-only while offline. */
export function SearchField({ value, onChangeText, autoFocus }: Props): ReactElement {
  const { t } = useTranslation('search');
  const inputRef = useRef<TextInput>(null);
  const isOffline = useIsOffline();
  const isNarrow = useIsNarrowLayout();
  const isFetching = useIsFetchingSuggestions();

  function clearText(): void {
    onChangeText('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isOffline && styles.readOnly]}>
      <View style={styles.icon}>
        {isFetching ? (
          <ActivityIndicator aria-hidden color={palette.brand} />
        ) : (
          <Icon name={isOffline ? 'cloud-offline-outline' : 'search'} />
        )}
      </View>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('field.label')}
        placeholder={t(isNarrow ? 'field.label' : 'field.placeholder')}
        placeholderTextColor={palette.textSecondary}
        value={value}
        onChangeText={onChangeText}
        readOnly={isOffline}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('field.clear')}
          onPress={clearText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: palette.brandBorder,
    borderRadius: radii.pill,
    backgroundColor: palette.card,
  },
  readOnly: { backgroundColor: palette.brandTint },
  // The icon lies over the input's padding, so that a tap on it focuses the input.
  icon: { position: 'absolute', left: spacing.lg, pointerEvents: 'none' },
  input: {
    ...textStyles.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 46,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
