import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

/** A light tick under the finger, where the phone can give one. */
export function nudge() {
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
}
