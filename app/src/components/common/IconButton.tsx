import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { palette, radii, type PaletteColor } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: PaletteColor;
  /** Draws the icon on a lavender disc. */
  isTinted?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'brand',
  isTinted,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isTinted && styles.tinted]}
    >
      <Icon name={icon} size={isTinted ? 20 : 22} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  tinted: { backgroundColor: palette.brandTint },
});
