import { SIGN_IN_CODE_LENGTH } from '@medunitsa/domain/contract/accounts';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Text } from '../../components/common/Text';
import { Row } from '../../components/layout/Row';
import { MAX_BAR_FONT_SCALE, palette, radii } from '../../theme';

interface Props {
  label: string;
  code: string;
  onChange: (code: string) => void;
}

/** Digit boxes drawn under one real input, so that paste and SMS autofill work. */
export function CodeInput({ label, code, onChange }: Props): ReactElement {
  return (
    <View>
      <Row aria-hidden>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.activeBox]}>
            <Text variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        autoFocus
        caretHidden
        aria-label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: 56,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: palette.card,
  },
  activeBox: { borderWidth: 2, borderColor: palette.brand, backgroundColor: palette.brandSelected },
  // iOS ignores touches on a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: palette.transparent },
});
