import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { useGutterStyle } from "@/components/use-gutter-style";
import { CARD_RADIUS } from "@/constants/layout";

import {
  KeypadIllustration,
  MagnifierIllustration,
  UndoIllustration,
} from "./drawing-illustrations";
import { OrbitIllustration, PinchIllustration } from "./navigation-illustrations";

export const GUIDE_PAGES = [
  { name: "draw", Illustration: MagnifierIllustration },
  { name: "type", Illustration: KeypadIllustration },
  { name: "navigate", Illustration: PinchIllustration },
  { name: "orbit", Illustration: OrbitIllustration },
  { name: "undo", Illustration: UndoIllustration },
] as const;

const MAX_CARD_SIZE = 640;

interface GuidePageProps {
  page: (typeof GUIDE_PAGES)[number];
  isCurrent: boolean;
}

/** As wide as the window. The text is under the picture, or beside it in landscape. */
export function GuidePage({ page: { name, Illustration }, isCurrent }: GuidePageProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const gutterStyle = useGutterStyle(isLandscape ? 2 * MAX_CARD_SIZE : MAX_CARD_SIZE);
  const textAlign = isLandscape ? "left" : "center";
  return (
    <View
      aria-hidden={!isCurrent}
      style={[styles.page, isLandscape && styles.landscapePage, gutterStyle, { width }]}
    >
      <View
        aria-hidden
        style={[
          styles.card,
          { backgroundColor: colors.canvasBackground, borderColor: colors.separator },
        ]}
      >
        <Illustration />
      </View>
      <View style={[styles.text, isLandscape && styles.landscapeText]}>
        <AppText role="heading" variant="headline" style={{ textAlign }}>
          {t(`guide.pages.${name}.title`)}
        </AppText>
        <AppText isMuted style={{ textAlign }}>
          {t(`guide.pages.${name}.description`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { height: "100%", paddingTop: 8, justifyContent: "center", gap: 24 },
  landscapePage: { flexDirection: "row" },
  card: {
    flex: 1,
    maxHeight: MAX_CARD_SIZE,
    borderRadius: CARD_RADIUS,
    borderWidth: 1,
    overflow: "hidden",
  },
  text: { minHeight: 118, maxWidth: 310, alignSelf: "center", gap: 8 },
  landscapeText: { flex: 1 },
});
