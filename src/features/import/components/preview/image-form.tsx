import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import type { ImageSource } from "@/persistence/import-source";

import { ValueRow } from "../value-row";
import { ConfirmButton, type PreviewFormProps, PreviewFrame } from "./preview-frame";

export function ImageForm({ source, confirmLabel, onConfirm }: PreviewFormProps<ImageSource>) {
  const { t } = useTranslation();
  const { width, height } = source.size;
  return (
    <>
      <PreviewFrame>
        <Image
          source={{ uri: source.previewUri }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </PreviewFrame>
      <ValueRow label={t("importing.size")} value={t("importing.pixelSize", { width, height })} />
      <AppText variant="description" isMuted>
        {t("importing.imageHint")}
      </AppText>
      <ConfirmButton label={confirmLabel} onPress={() => onConfirm(source)} />
    </>
  );
}
