// The app's one entrance: a fade and a short rise on first mount, never under Reduce Motion.
import { useEffect, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ENTRANCE_MS, ENTRANCE_RISE_PT } from "../../theme.js";

export function Entrance({ style, ...rest }) {
  const isStill = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(isStill ? 1 : 0));

  useEffect(() => {
    if (isStill) return undefined;
    const entrance = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    entrance.start();
    return entrance.stop;
  }, [isStill, progress]);

  const translateY = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [ENTRANCE_RISE_PT, 0],
  });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]} {...rest} />
  );
}
