import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Touchable } from "./touchable";

const TRACK_WIDTH = 50;
const TRACK_HEIGHT = 30;
const THUMB_SIZE = 24;
const TRANSITION_DURATION_MS = 150;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. When on, its track has the gradient of an active control. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps) {
  const colors = useColors();
  const thumbColor = value ? colors.activeForeground : colors.overlayForeground;
  const thumbOffset = value ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(thumbOffset, { duration: TRANSITION_DURATION_MS }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="row">{label}</AppText>
        {description !== undefined && (
          <AppText variant="caption" isMuted>
            {description}
          </AppText>
        )}
      </View>
      <View style={[styles.track, { backgroundColor: colors.sheetHandle }]}>
        {value && <ActiveGradient borderRadius={TRACK_HEIGHT / 2} />}
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 8 },
  text: { flex: 1 },
  track: {
    width: TRACK_WIDTH,
    padding: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    borderRadius: TRACK_HEIGHT / 2,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
