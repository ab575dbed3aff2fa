import { usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo, Pressable, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import Toast, { type ToastConfig, type ToastConfigParams } from "react-native-toast-message";

import { COLORS } from "@/constants/colors";
import { GUTTER, SHADOWS } from "@/constants/layout";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const TOOLTIP_DURATION_MS = 1400;
const MIN_TOAST_DURATION_MS = 2800;
const ACTION_TOAST_DURATION_MS = 6000;
const READING_MS_PER_CHARACTER = 65;
const NO_ANIMATION = { type: "timing", duration: 0 } as const;

/** A toast is dark in both colour schemes, because it outlives the screen that showed it. */
const colors = COLORS.dark;

const TONES = {
  info: { icon: "information", iconColor: colors.overlayMutedForeground },
  success: { icon: "check-circle", iconColor: colors.statusPositive },
  error: { icon: "alert-circle", iconColor: colors.statusNegative },
} as const;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

interface ToastContent {
  icon: IconName;
  iconColor: string;
  action?: ToastAction;
}

export function showToast(message: string, tone: keyof typeof TONES, action?: ToastAction): void {
  const minDuration = action ? ACTION_TOAST_DURATION_MS : MIN_TOAST_DURATION_MS;
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: "message",
    text1: message,
    visibilityTime: Math.max(minDuration, message.length * READING_MS_PER_CHARACTER),
    props: { ...TONES[tone], action } satisfies ToastContent,
  });
}

/** Names a control that shows only an icon. */
export function showTooltip(label: string, icon: IconName): void {
  Toast.show({
    type: "message",
    text1: label,
    visibilityTime: TOOLTIP_DURATION_MS,
    props: { icon, iconColor: colors.overlayForeground } satisfies ToastContent,
  });
}

function ToastCard({ text1, props, isVisible, hide }: ToastConfigParams<ToastContent>) {
  const { icon, iconColor, action } = props;
  const pathname = usePathname();
  // An action belongs to the screen that offered it, so it does not outlive that route.
  const withdrawAction = useEffectEvent(() => {
    if (action) hide();
  });
  useEffect(() => () => withdrawAction(), [pathname]);

  return (
    <Pressable
      aria-hidden={!isVisible}
      accessible={false}
      focusable={false}
      onPress={() => hide()}
      style={styles.card}
    >
      <Icon name={icon} size={20} color={iconColor} />
      <AppText variant="chip" color={colors.overlayForeground} style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          hitSlop={13}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="chipStrong" color={colors.linkForeground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Pressable>
  );
}

const toastRenderers: ToastConfig = { message: (parameters) => <ToastCard {...parameters} /> };

export function ToastHost({ topOffset }: { topOffset: number }) {
  const animationConfig = useReducedMotion() ? NO_ANIMATION : undefined;
  return <Toast config={toastRenderers} topOffset={topOffset} animationConfig={animationConfig} />;
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 480,
    minHeight: 46,
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colors.tabBarBorder,
    backgroundColor: colors.controlBackground,
    boxShadow: SHADOWS.floating,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
  },
  message: { flexShrink: 1 },
});
