// In a browser a covered screen has no size. A FlashList would measure its rows as zero high, draw
// them all and lose its place, so it is paused until the screen is in front again.
import { useIsFocused } from "@react-navigation/native";
import { Activity } from "react";

export function KeptPlace({ children }) {
  return <Activity mode={useIsFocused() ? "visible" : "hidden"}>{children}</Activity>;
}
