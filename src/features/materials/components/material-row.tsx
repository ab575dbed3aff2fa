import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { FieldBox } from "@/components/field";
import { Icon } from "@/components/icon";
import { Touchable } from "@/components/touchable";
import { useDocumentState } from "@/features/editor/editor-context";
import { getMaterial } from "@/model/materials";

import { type MaterialAssignment, MaterialSheet } from "./material-sheet";
import { MaterialSwatch } from "./material-swatch";
import { getMaterialName } from "../material-name";

interface MaterialRowProps extends MaterialAssignment {
  /** Defaults to "Material". */
  label?: string;
}

/** A field that shows a material's swatch and name, and opens the material sheet. */
export function MaterialRow({ label, ...assignment }: MaterialRowProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isOpen, setIsOpen] = useState(false);
  const { materialId, removeMaterial } = assignment;
  const material = useDocumentState(({ project }) =>
    materialId === null ? null : getMaterial(project.materials, materialId),
  );
  const fieldLabel = label ?? t("materials.material");
  const placeholder = t(removeMaterial ? "materials.none" : "materials.mixed");
  const name = material ? getMaterialName(material, t) : placeholder;
  return (
    <>
      <Touchable label={fieldLabel} aria-valuetext={name} onPress={() => setIsOpen(true)}>
        <FieldBox prefix={fieldLabel}>
          {material && <MaterialSwatch material={material} size={28} borderRadius={8} />}
          <AppText variant="field" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          <Icon name="chevron-right" color={colors.mutedForeground} />
        </FieldBox>
      </Touchable>
      {isOpen && (
        <MaterialSheet {...assignment} backdrop="clear" onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, marginLeft: 4 },
});
