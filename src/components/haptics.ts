import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  selectionAsync().catch(console.warn);
}

export function playSuccessHaptic(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(console.warn);
}
