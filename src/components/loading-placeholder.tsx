import { useEffect } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { useColors } from "./color-scheme";

const MIN_OPACITY = 0.45;
const FADE_DURATION_MS = 800;

/** A pulsing block in the shape of content that is loading. */
export function LoadingPlaceholder({ style }: { style: StyleProp<ViewStyle> }) {
  const backgroundColor = useColors().controlBackground;
  const opacity = useSharedValue(1);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: FADE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={[style, { backgroundColor }, opacityStyle]} />;
}
