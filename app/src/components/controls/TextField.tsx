import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { maxFontScales, palette, radii, spacing, textStyles } from '../../theme';
import { Text } from '../common/Text';
import { ErrorText } from '../forms/ErrorText';
import { Column } from '../layout/Column';

interface Props extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({ label, errorMessage, ...inputProps }: Props): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  return (
    <Column gap="xs">
      <Text aria-hidden weight="medium">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.input}
        placeholderTextColor={palette.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          hasError && styles.invalid,
        ]}
        {...inputProps}
      />
      {hasError && <ErrorText message={errorMessage} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.input,
    minHeight: 50,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: palette.card,
    color: palette.text,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  focused: {
    borderColor: palette.brand,
    outlineColor: palette.brand,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: palette.dangerSolid, outlineColor: palette.dangerSolid },
});
