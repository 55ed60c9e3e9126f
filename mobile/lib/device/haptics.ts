import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

export function tick(): void {
  void selectionAsync();
}

export function celebrate(): void {
  void notificationAsync(NotificationFeedbackType.Success);
}
