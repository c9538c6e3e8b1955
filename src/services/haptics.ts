import * as Haptics from "expo-haptics";

export type HapticPattern = "selection" | "success" | "warning" | "error";

export interface HapticService {
  play(pattern: HapticPattern): void;
}

const FEEDBACK_TYPES = {
  success: Haptics.NotificationFeedbackType.Success,
  warning: Haptics.NotificationFeedbackType.Warning,
  error: Haptics.NotificationFeedbackType.Error,
};

export const deviceHaptics: HapticService = {
  play(pattern) {
    void (pattern === "selection"
      ? Haptics.selectionAsync()
      : Haptics.notificationAsync(FEEDBACK_TYPES[pattern]));
  },
};
