import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { palette, type PaletteColor } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

export function Icon({ name, size = 20, color = 'brand' }: Props): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
