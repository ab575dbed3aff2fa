import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { ActionButton } from "@/components/action-button";
import { useColors } from "@/components/color-scheme";
import { SheetFooter } from "@/components/sheet-footer";
import { useIsLandscapePhone } from "@/components/use-is-landscape-phone";
import type { Picture } from "@/display-list/picture/types";
import { PictureContent } from "@/features/canvas-2d/components/picture-content";
import type { Size } from "@/geometry/types";
import type { ImportRequest } from "@/store/import-commands";

/** In points, on a phone. A preview is scaled to the width of its sheet. */
export const PREVIEW_SIZE: Size = { width: 350, height: 220 };
export const PREVIEW_MARGIN = 14;

export interface PreviewFormProps<Source> {
  source: Source;
  confirmLabel: string;
  onConfirm: (request: ImportRequest) => void;
}

export function PreviewFrame({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { canvasBackground: backgroundColor, separator: borderColor } = useColors();
  const isCompact = useIsLandscapePhone();
  return (
    <View
      accessible
      role="img"
      aria-label={t("importing.preview")}
      style={[
        styles.frame,
        isCompact ? styles.compactFrame : styles.fullFrame,
        { backgroundColor, borderColor },
      ]}
    >
      {children}
    </View>
  );
}

/** Fills a `PreviewFrame` with a picture that was painted at `size`. */
export function PreviewPicture({ picture, size }: { picture: Picture; size: Size }) {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`}>
      <PictureContent picture={picture} />
    </Svg>
  );
}

export function ConfirmButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <SheetFooter>
      <ActionButton label={label} onPress={onPress} />
    </SheetFooter>
  );
}

const styles = StyleSheet.create({
  fullFrame: { aspectRatio: PREVIEW_SIZE.width / PREVIEW_SIZE.height },
  compactFrame: { height: 112 },
  frame: {
    borderRadius: 18,
    borderWidth: 1,
    overflow: "hidden",
    justifyContent: "center",
  },
});
