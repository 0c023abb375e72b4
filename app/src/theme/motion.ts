import { Platform } from 'react-native';

/** Spread into an `Animated` config. react-native-web has no native driver. */
export const animationDriver = { useNativeDriver: Platform.OS !== 'web' } as const;

export const TRANSITION_DURATION_MS = 200;
