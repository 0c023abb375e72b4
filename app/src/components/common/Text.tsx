import { use, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import {
  fontFamilies,
  maxFontScales,
  palette,
  textStyles,
  type FontWeight,
  type PaletteColor,
  type TextVariant,
} from '../../theme';
import { MaxFontScaleContext } from './fontScaleContext';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: PaletteColor;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const maxFontScale = Math.min(maxFontScales[variant], use(MaxFontScaleContext));
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        textStyles[variant],
        { color: palette[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
