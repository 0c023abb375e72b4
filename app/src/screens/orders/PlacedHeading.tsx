import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet } from 'react-native';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { animationDriver, palette, radii, shadows, spacing } from '../../theme';

export function PlacedHeading({ orderCount }: { orderCount: number }): ReactElement {
  const { t } = useTranslation('orders');
  const [scale] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.spring(scale, { toValue: 1, friction: 5, ...animationDriver });
    animation.start();
    return () => animation.stop();
  }, [scale]);

  return (
    <>
      <Animated.View style={[styles.tick, { transform: [{ scale }] }]}>
        <Icon name="checkmark" size={40} color="textInverse" />
      </Animated.View>
      <Text role="heading" variant="title" align="center">
        {t(orderCount === 1 ? 'pickup.placedSingle' : 'pickup.placedMultiple')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  tick: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
    width: 72,
    height: 72,
    marginTop: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: palette.success,
    boxShadow: shadows.floating,
  },
});
