import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";

import type { Haptics } from "../services";

export const haptics: Haptics = {
  playFeedback(kind) {
    const feedback =
      kind === "selection" ? selectionAsync() : notificationAsync(NotificationFeedbackType.Warning);
    // A device without a vibration motor can reject, which needs no handling.
    void Promise.allSettled([feedback]);
  },
};
