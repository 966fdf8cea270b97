import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export function createHaptics() {
  return {
    playTap: () => impactAsync(ImpactFeedbackStyle.Light),
    playImpact: () => impactAsync(ImpactFeedbackStyle.Medium),
    playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
  };
}
