import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { BACKDROP_OPACITY, CARD_RADIUS } from "@/constants/layout";

import { ActionButton } from "./action-button";
import { AppText } from "./app-text";
import { Backdrop } from "./backdrop";
import { useColors } from "./color-scheme";
import { LabeledProgress } from "./labeled-progress";
import { ScreenPortal } from "./screen-portal";
import { useBackButton } from "./use-back-button";
import { useFloatingStyle } from "./use-floating-style";

/** Work that finishes sooner shows nothing. */
const REVEAL_DELAY_MS = 200;

export interface BusyOverlayProps {
  label: string;
  /** From 0 to 1. Without it, the overlay shows a spinner. */
  fraction?: number;
  /** Adds a Cancel button. Android's back button calls it too. */
  onCancel?: () => void;
}

/** Blocks the screen and Android's back button while mounted. */
export function BusyOverlay({ label, fraction, onCancel }: BusyOverlayProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  useBackButton(() => onCancel?.());
  return (
    <ScreenPortal>
      <Backdrop accessibilityViewIsModal>
        <Animated.View entering={FadeIn.delay(REVEAL_DELAY_MS)} style={styles.backdrop}>
          <View style={[styles.card, fraction !== undefined && styles.wideCard, floatingStyle]}>
            {fraction === undefined ? (
              <View accessible role="progressbar" aria-label={label} style={styles.spinner}>
                <ActivityIndicator aria-hidden size="large" color={colors.foreground} />
                <AppText variant="bodyStrong">{label}</AppText>
              </View>
            ) : (
              <LabeledProgress label={label} fraction={fraction} />
            )}
            {onCancel && (
              <ActionButton label={t("common.cancel")} variant="secondary" onPress={onCancel} />
            )}
          </View>
        </Animated.View>
      </Backdrop>
    </ScreenPortal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: `rgba(0, 0, 0, ${BACKDROP_OPACITY})`,
  },
  card: { minWidth: 160, padding: 24, borderRadius: CARD_RADIUS, gap: 20 },
  wideCard: { width: 320, maxWidth: "90%" },
  spinner: { alignItems: "center", gap: 14 },
});
