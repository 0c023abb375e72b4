import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function playTapFeedback(): void {
  // Rejects on a device without a vibration motor, where there is nothing to do.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
