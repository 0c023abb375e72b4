import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneBackground, radii, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  size?: number;
  tone?: Tone;
}

export function IconDisc({ icon, size = 44, tone = 'brand' }: Props): ReactElement {
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: getToneBackground(tone) }]}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
