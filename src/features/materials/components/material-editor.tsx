import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { ColorField } from "@/components/color-field";
import { PercentSlider } from "@/components/percent-slider";
import { Row } from "@/components/row";
import { CommittingTextField } from "@/components/text-field";
import { FIELD_HEIGHT } from "@/constants/layout";
import { LengthSlider } from "@/features/editor/components/length-slider";
import { useDocumentState } from "@/features/editor/editor-context";
import { type MaterialChanges, updateMaterial } from "@/model/edits/material-edits";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { Material } from "@/model/schemas/presentation";

import { getMaterialName } from "../material-name";

/** The side of one repeat of the texture, in metres. */
const TEXTURE_SIZE_LIMITS = [0.01, 100] as const;

const FRACTION_FIELDS = [
  { name: "roughness", minimum: 0 },
  { name: "metalness", minimum: 0 },
  // A wholly transparent surface could not be found again.
  { name: "opacity", minimum: 0.05 },
] as const;

export function MaterialEditor({ material }: { material: Material }) {
  const { t } = useTranslation();
  const applyEdit = useDocumentState((state) => state.applyEdit);

  function changeMaterial(changes: MaterialChanges, gestureKey?: object) {
    applyEdit(
      "edit-material",
      (project) => updateMaterial(project, material.id, changes),
      gestureKey,
    );
  }

  return (
    <>
      <Row style={styles.nameRow}>
        <View style={styles.nameField}>
          <CommittingTextField
            label={t("common.name")}
            value={getMaterialName(material, t)}
            maxLength={MAX_NAME_LENGTH}
            onCommit={(name) => changeMaterial({ name })}
          />
        </View>
        <View style={styles.colorSlot}>
          <ColorField
            label={t("common.colors.title")}
            value={material.baseColor}
            onChange={(baseColor, gestureKey) => changeMaterial({ baseColor }, gestureKey)}
          />
        </View>
      </Row>
      {material.texturePath !== null && (
        <LengthSlider
          label={t("materials.textureSize")}
          value={1 / material.uvScale}
          minimum={0.1}
          maximum={5}
          limits={TEXTURE_SIZE_LIMITS}
          onChange={(size, gestureKey) => changeMaterial({ uvScale: 1 / size }, gestureKey)}
        />
      )}
      <View>
        {FRACTION_FIELDS.map(({ name, minimum }) => (
          <PercentSlider
            key={name}
            label={t(`materials.${name}`)}
            value={material[name]}
            minimum={minimum}
            onChange={(value, gestureKey) => changeMaterial({ [name]: value }, gestureKey)}
          />
        ))}
        <AppText variant="caption" isMuted>
          {t("materials.editHint")}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { alignItems: "flex-end" },
  nameField: { flex: 1 },
  colorSlot: { height: FIELD_HEIGHT, justifyContent: "center" },
});
