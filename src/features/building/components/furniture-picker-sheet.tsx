import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { Sheet } from "@/components/sheet";
import { type CatalogId, FURNITURE_CATEGORIES } from "@/model/furniture/catalog";

import { FurniturePicture } from "./furniture-picture";
import { PictureTile } from "./picture-tile";

interface FurniturePickerSheetProps {
  catalogId: CatalogId;
  onChoose: (catalogId: CatalogId) => void;
  onClose: () => void;
}

const PICTURE_SIZE = 76;

/** The height of two rows, so that the sheet keeps its height from one category to the next. */
const MIN_GRID_HEIGHT = 256;

function findCategory(catalogId: CatalogId) {
  const category = FURNITURE_CATEGORIES.find(({ catalogIds }) =>
    catalogIds.some((id) => id === catalogId),
  );
  return category ?? FURNITURE_CATEGORIES[0];
}

export function FurniturePickerSheet({ catalogId, onChoose, onClose }: FurniturePickerSheetProps) {
  const { t } = useTranslation();
  const [activeCategory, setActiveCategory] = useState(() => findCategory(catalogId));

  function choosePiece(id: CatalogId) {
    onChoose(id);
    onClose();
  }

  return (
    <Sheet title={t("tools.names.furniture")} onClose={onClose}>
      <ChipScroller>
        {FURNITURE_CATEGORIES.map((category) => (
          <Chip
            key={category.id}
            label={t(`catalog.categories.${category.id}`)}
            isSelected={category === activeCategory}
            onPress={() => setActiveCategory(category)}
          />
        ))}
      </ChipScroller>
      <View style={styles.grid}>
        {activeCategory.catalogIds.map((id) => (
          <PictureTile
            key={id}
            label={t(`catalog.furniture.${id}`)}
            isSelected={id === catalogId}
            onPress={() => choosePiece(id)}
            style={styles.tile}
          >
            <FurniturePicture catalogId={id} size={PICTURE_SIZE} />
          </PictureTile>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: {
    minHeight: MIN_GRID_HEIGHT,
    marginHorizontal: -5,
    flexDirection: "row",
    flexWrap: "wrap",
  },
  tile: { width: "33.33%", padding: 5 },
});
