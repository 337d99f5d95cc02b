// The tap that a hand feels while the eyes are on the sky.
import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const tapOnTarget = () => impactAsync(ImpactFeedbackStyle.Heavy);
