import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useGutter } from '../../hooks/useGutter';
import { MAX_BAR_FONT_SCALE, palette, spacing } from '../../theme';
import { MaxFontScaleContext } from '../common/fontScaleContext';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Row } from '../layout/Row';

interface Props {
  icon: IconName;
  text: string;
  /** The control at the right edge. */
  children: ReactNode;
}

/** A warning strip under a screen's header. */
export function Banner({ icon, text, children }: Props): ReactElement {
  const gutter = useGutter();
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Row style={[styles.banner, { paddingLeft: gutter, paddingRight: gutter - spacing.md }]}>
        <Icon name={icon} size={16} color="warning" />
        <Text role="alert" variant="caption" weight="medium" color="warning" style={styles.text}>
          {text}
        </Text>
        {children}
      </Row>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  banner: { backgroundColor: palette.warningTint },
  text: { flex: 1 },
});
