import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { FieldGroup } from "@/components/field";
import { Notice } from "@/components/notice";
import { Row } from "@/components/row";
import { useEditor, useProjectUnit } from "@/features/editor/editor-context";
import { useStoredImageUri } from "@/features/editor/hooks/use-stored-image-uri";
import { useSizeFormat } from "@/features/import/hooks/use-size-format";
import { startImageScaling } from "@/features/tracing/image-scaling";
import { getFrameSize } from "@/geometry/frame";
import type { ReferenceImage } from "@/model/schemas/elements";

function ImageScaleField({ image }: { image: ReferenceImage }) {
  const { t } = useTranslation();
  const editor = useEditor();
  const formatSize = useSizeFormat(useProjectUnit());
  const isMissing = useStoredImageUri(image.storedPath) === null;
  if (isMissing) return <Notice tone="error" message={t("importing.missing")} />;

  const size = getFrameSize(image.transform, [image.width, image.height]);
  return (
    <Row style={styles.row}>
      <FieldGroup label={t("importing.size")} style={styles.size}>
        <AppText variant="row">{formatSize(size)}</AppText>
      </FieldGroup>
      <ActionButton
        label={t("tracing.setScale")}
        icon="ruler"
        isCompact
        onPress={() => startImageScaling(editor, image.id)}
      />
    </Row>
  );
}

/** Opacity and the lock are in the tracing control, which stays visible above the Inspector. */
export function ReferenceImageFields({ images }: { images: readonly ReferenceImage[] }) {
  return images.length === 1 && <ImageScaleField image={images[0]} />;
}

const styles = StyleSheet.create({
  row: { minHeight: 69 },
  size: { flex: 1 },
});
