import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animationDriver, TRANSITION_DURATION_MS } from '../theme';

/** An animated value that starts at `initialValue` and moves to `toValue` whenever that changes. */
export function useTransitionValue(
  toValue: number,
  initialValue: number = toValue,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue,
      duration: TRANSITION_DURATION_MS,
      ...animationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, toValue]);
  return value;
}
