import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say `text` as it appears. Phones ignore the alert role, which is what a browser reads. */
export const useAnnouncement = (text) =>
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
