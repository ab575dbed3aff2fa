import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon, type IconName } from "@/components/icon";
import { SelectionRing } from "@/components/selection-ring";
import { Touchable } from "@/components/touchable";
import { TILE_RADIUS } from "@/constants/layout";
import { useDocumentState } from "@/features/editor/editor-context";
import { listMaterials } from "@/model/materials";

import { getMaterialName } from "../material-name";
import { MaterialSwatch } from "./material-swatch";

const TILE_SIZE = 56;

interface GridCellProps {
  label: string;
  isSelected?: boolean;
  onPress: () => void;
  children: ReactNode;
}

function GridCell({ label, isSelected, onPress, children }: GridCellProps) {
  return (
    <Touchable label={label} aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <View>
        {children}
        {isSelected && <SelectionRing borderRadius={TILE_RADIUS} />}
      </View>
      <AppText variant="caption" isMuted={!isSelected} numberOfLines={2} style={styles.name}>
        {label}
      </AppText>
    </Touchable>
  );
}

function IconTile({ icon }: { icon: IconName }) {
  return (
    <View style={[styles.iconTile, { backgroundColor: useColors().controlBackground }]}>
      <Icon name={icon} />
    </View>
  );
}

interface MaterialGridProps {
  materialId: string | null;
  onSelect: (materialId: string) => void;
  onRemove?: () => void;
  onPickImage: () => void;
}

export function MaterialGrid({ materialId, onSelect, onRemove, onPickImage }: MaterialGridProps) {
  const { t } = useTranslation();
  const projectMaterials = useDocumentState((state) => state.project.materials);
  return (
    <View style={styles.grid}>
      {onRemove && (
        <GridCell label={t("materials.none")} isSelected={materialId === null} onPress={onRemove}>
          <IconTile icon="cancel" />
        </GridCell>
      )}
      <GridCell label={t("materials.ownImage")} onPress={onPickImage}>
        <IconTile icon="image-plus-outline" />
      </GridCell>
      {listMaterials(projectMaterials).map((material) => (
        <GridCell
          key={material.id}
          label={getMaterialName(material, t)}
          isSelected={material.id === materialId}
          onPress={() => material.id !== materialId && onSelect(material.id)}
        >
          <MaterialSwatch material={material} size={TILE_SIZE} borderRadius={TILE_RADIUS} />
        </GridCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: 10, marginTop: 6, marginHorizontal: -14 },
  cell: { width: "25%", alignItems: "center", gap: 6 },
  name: { textAlign: "center" },
  iconTile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderRadius: TILE_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
});
