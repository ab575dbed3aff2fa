import { Image } from "expo-image";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { ChipGroup } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { Notice } from "@/components/notice";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { SheetFooter } from "@/components/sheet-footer";
import { showToast } from "@/components/toast";
import { useIsLandscapePhone } from "@/components/use-is-landscape-phone";
import { useApp } from "@/features/app-shell/app-context";
import { describeError } from "@/i18n/describe-error";

import { LARGE_IMAGE_SIZE, useRenderImage } from "../hooks/use-render-image";

const IMAGE_SIZES = ["screen", "large"] as const;

type ImageState =
  | { readonly status: "rendering" }
  | { readonly status: "failed"; readonly error: unknown }
  | { readonly status: "ready"; readonly uri: string; readonly previewUri: string };

/** Renders when mounted. That precedes the permission prompt, during which GL cannot be used. */
function useImageState(isLarge: boolean): ImageState {
  const { createPng } = useRenderImage();
  const { fileSystem } = useApp().services;
  const [state, setState] = useState<ImageState>({ status: "rendering" });
  const renderImage = useEffectEvent(async (): Promise<ImageState> => {
    const uri = await createPng({ isLarge });
    return { status: "ready", uri, previewUri: await fileSystem.getImageUri(uri) };
  });
  useEffect(() => {
    renderImage().then(setState, (error) => setState({ status: "failed", error }));
  }, []);
  return state;
}

function ImagePreview({ image, onRetry }: { image: ImageState; onRetry: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isCompact = useIsLandscapePhone();
  return (
    <View
      style={[
        styles.preview,
        isCompact ? styles.compactPreview : styles.fullPreview,
        { backgroundColor: colors.separator },
      ]}
    >
      {image.status === "rendering" && (
        <ActivityIndicator
          aria-label={t("render.image.rendering")}
          size="large"
          color={colors.mutedForeground}
        />
      )}
      {image.status === "failed" && (
        <>
          <AppText role="alert" style={styles.message}>
            {describeError(image.error, t)}
          </AppText>
          <ActionButton label={t("common.retry")} icon="refresh" isCompact onPress={onRetry} />
        </>
      )}
      {image.status === "ready" && (
        <Image
          accessibilityLabel={t("render.image.preview")}
          source={{ uri: image.previewUri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

interface RenderedImageProps {
  isLarge: boolean;
  onRetry: () => void;
  onDone: () => void;
}

function RenderedImage({ isLarge, onRetry, onDone }: RenderedImageProps) {
  const { t } = useTranslation();
  const { photoLibrary, shareSheet } = useApp().services;
  const image = useImageState(isLarge);
  const [isSaving, setIsSaving] = useState(false);
  const [failure, setFailure] = useState<"denied" | "saveFailed" | "shareFailed" | null>(null);

  async function saveImage() {
    if (image.status !== "ready") return;
    setIsSaving(true);
    const result = await photoLibrary.saveImage(image.uri).catch(() => "saveFailed" as const);
    setIsSaving(false);
    if (result !== "saved") {
      setFailure(result);
      return;
    }
    showToast(t("render.image.saved"), "success");
    onDone();
  }

  async function shareImage() {
    if (image.status !== "ready") return;
    try {
      if ((await shareSheet.shareFile(image.uri, "image/png")) === "shared") onDone();
    } catch {
      setFailure("shareFailed");
    }
  }

  return (
    <>
      <ImagePreview image={image} onRetry={onRetry} />
      <SheetFooter>
        {failure && <Notice tone="error" message={t(`render.image.${failure}`)} />}
        <ActionButton
          label={t("render.image.saveToPhotos")}
          icon="tray-arrow-down"
          variant={failure === "denied" ? "secondary" : "primary"}
          isDisabled={image.status !== "ready"}
          isBusy={isSaving}
          onPress={saveImage}
        />
        <ActionButton
          label={t("common.share")}
          icon="export-variant"
          variant={failure === "denied" ? "primary" : "secondary"}
          isDisabled={image.status !== "ready"}
          onPress={shareImage}
        />
      </SheetFooter>
    </>
  );
}

/** Previews the render as a PNG, then saves it to Photos or shares it. It works from any view. */
export function RenderImageSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [size, setSize] = useState<(typeof IMAGE_SIZES)[number]>("screen");
  const [retryCount, setRetryCount] = useState(0);
  return (
    <Sheet title={t("render.image.save")} onClose={onClose}>
      <Row style={styles.sizeRow}>
        <ChipGroup
          options={IMAGE_SIZES.map((value) => ({ value, label: t(`render.image.sizes.${value}`) }))}
          value={size}
          onChange={setSize}
        />
        <AppText variant="caption" isMuted style={styles.sizeDescription}>
          {t(`render.image.descriptions.${size}`, LARGE_IMAGE_SIZE)}
        </AppText>
      </Row>
      <RenderedImage
        key={`${size} ${retryCount}`}
        isLarge={size === "large"}
        onRetry={() => setRetryCount(retryCount + 1)}
        onDone={onClose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sizeRow: { gap: 12 },
  sizeDescription: { flex: 1 },
  preview: {
    padding: 20,
    gap: 12,
    borderRadius: 18,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  fullPreview: { aspectRatio: LARGE_IMAGE_SIZE.width / LARGE_IMAGE_SIZE.height },
  compactPreview: { minHeight: 112 },
  message: { textAlign: "center" },
});
