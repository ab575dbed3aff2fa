import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { BACKDROP_OPACITY, CARD_RADIUS } from "@/constants/layout";

import { AppText } from "./app-text";
import { Backdrop } from "./backdrop";
import { useColors } from "./color-scheme";
import { ScreenPortal } from "./screen-portal";
import { useBackButton } from "./use-back-button";
import { useFloatingStyle } from "./use-floating-style";

/** Work that finishes sooner shows nothing. */
const REVEAL_DELAY_MS = 200;

/** Blocks the screen and Android's back button while mounted, for work whose progress is unknown. */
export function BusyOverlay({ label }: { label: string }) {
  const colors = useColors();
  const floatingStyle = useFloatingStyle();
  useBackButton(() => {});
  return (
    <ScreenPortal>
      <Backdrop accessibilityViewIsModal>
        <Animated.View entering={FadeIn.delay(REVEAL_DELAY_MS)} style={styles.backdrop}>
          <View
            accessible
            role="progressbar"
            aria-label={label}
            style={[styles.card, floatingStyle]}
          >
            <ActivityIndicator aria-hidden size="large" color={colors.foreground} />
            <AppText variant="bodyStrong">{label}</AppText>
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
  card: { minWidth: 160, padding: 24, borderRadius: CARD_RADIUS, alignItems: "center", gap: 14 },
});
