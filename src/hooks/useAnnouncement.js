// Has a screen reader say a text when it appears or changes. iOS has no live regions to do that.
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
