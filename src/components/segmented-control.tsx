import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { MIN_TOUCH_SIZE } from "@/constants/layout";

import { ActiveGradient } from "./active-gradient";
import { AppText } from "./app-text";
import type { Option } from "./chip";
import { useColors } from "./color-scheme";
import { Touchable } from "./touchable";
import { useFloatingStyle } from "./use-floating-style";

/** The segments share one row, in which larger labels would be cut off. */
const MAX_SEGMENT_FONT_SCALE = 1.15;

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isCompact?: boolean;
  /** For a control that does not stretch, so that its labels need padding of their own. */
  isContentSized?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  isCompact,
  isContentSized,
  style,
}: SegmentedControlProps<Value>) {
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  return (
    <View style={[styles.track, floatingStyle, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 6, bottom: 6 }}
            style={[
              styles.segment,
              isCompact && styles.compactSegment,
              isContentSized && styles.paddedSegment,
            ]}
          >
            {isSelected && <ActiveGradient borderRadius={20} />}
            <AppText
              variant={isCompact ? "chip" : "chipStrong"}
              color={isSelected ? colors.activeForeground : colors.foreground}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_SEGMENT_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: "row", padding: 4, borderRadius: 24 },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: 40,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
  },
  compactSegment: { height: 32 },
  paddedSegment: { paddingHorizontal: 12 },
});
