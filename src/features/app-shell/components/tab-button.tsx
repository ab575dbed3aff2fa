import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from "react-native-reanimated";

import { ActiveGradient } from "@/components/active-gradient";
import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon, type IconName } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { SHADOWS } from "@/constants/layout";

import { TAB_BAR_HEIGHT, TAB_BUBBLE_OVERHANG } from "../hooks/use-tab-bar-layout";

const BUBBLE_SIZE = 50;
const ACTIVE_OFFSET = (TAB_BAR_HEIGHT - BUBBLE_SIZE) / 2 + TAB_BUBBLE_OVERHANG;
const TRANSITION_DURATION_MS = 200;

interface TabButtonProps {
  label: string;
  icon: IconName;
  isActive: boolean;
  onPress: () => void;
}

/** When active, its icon rises into a bubble and its label appears. */
export function TabButton({ label, icon, isActive, onPress }: TabButtonProps) {
  const colors = useColors();
  const progress = useDerivedValue(() =>
    withTiming(isActive ? 1 : 0, { duration: TRANSITION_DURATION_MS }),
  );
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -ACTIVE_OFFSET * progress.get() }],
  }));
  const bubbleStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.5 + progress.get() / 2 }],
  }));
  const labelStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={[styles.icon, iconStyle]}>
        <Animated.View style={[styles.bubble, bubbleStyle]}>
          <ActiveGradient borderRadius={BUBBLE_SIZE / 2} />
        </Animated.View>
        <Icon
          name={icon}
          size={25}
          color={isActive ? colors.activeForeground : colors.foreground}
        />
      </Animated.View>
      <Animated.View style={[styles.label, labelStyle]}>
        <AppText variant="label" numberOfLines={1}>
          {label}
        </AppText>
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", justifyContent: "center" },
  icon: { width: BUBBLE_SIZE, height: BUBBLE_SIZE, alignItems: "center", justifyContent: "center" },
  bubble: {
    position: "absolute",
    inset: 0,
    borderRadius: BUBBLE_SIZE / 2,
    boxShadow: SHADOWS.raised,
  },
  label: { position: "absolute", bottom: 6 },
});
