import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { Row } from "@/components/row";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { MIN_TOUCH_SIZE } from "@/constants/layout";
import { getUnderlayColor } from "@/display-list/picture/palette";
import { useCanvasPalette } from "@/features/canvas-2d/palettes";
import { useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import type { DrawingLayer } from "@/model/parsed-drawing";
import type { ImportedAsset } from "@/model/schemas/elements";

/** Leaves the drawing in view while its layers are switched. */
const COLLAPSED_HEIGHT = 340;

/** A survey can have thousands of layers. */
const ROWS_PER_PAGE = 100;

interface LayerSwitchProps {
  layer: DrawingLayer;
  isVisible: boolean;
  onPress: () => void;
}

function LayerSwitch({ layer, isVisible, onPress }: LayerSwitchProps) {
  const colors = useColors();
  const color = isVisible ? colors.foreground : colors.mutedForeground;
  const backgroundColor = getUnderlayColor(layer.color, useCanvasPalette());
  return (
    <Touchable
      role="switch"
      label={layer.name}
      aria-checked={isVisible}
      onPress={onPress}
      style={styles.row}
    >
      <View style={[styles.swatch, { backgroundColor }]} />
      <AppText variant="row" color={color} numberOfLines={1} style={styles.name}>
        {layer.name}
      </AppText>
      <Icon name={isVisible ? "eye-outline" : "eye-off-outline"} color={color} />
    </Touchable>
  );
}

interface DrawingLayersSheetProps {
  asset: ImportedAsset;
  layers: readonly DrawingLayer[];
  onClose: () => void;
}

/** Switches the layers of one imported drawing. Each change is an undo step. */
export function DrawingLayersSheet({ asset, layers, onClose }: DrawingLayersSheetProps) {
  const { t } = useTranslation();
  const updateAsset = useElementUpdate([asset]);
  const [rowCount, setRowCount] = useState(ROWS_PER_PAGE);
  const hiddenNames = new Set(asset.hiddenLayerNames);

  function hideLayers(isHidden: (name: string) => boolean) {
    const hiddenLayerNames = layers.map((layer) => layer.name).filter(isHidden);
    updateAsset(() => ({ ...asset, hiddenLayerNames }));
  }

  function toggleLayer(layerName: string) {
    hideLayers((name) => (name === layerName ? !hiddenNames.has(name) : hiddenNames.has(name)));
  }

  return (
    <Sheet
      title={t("importing.drawingLayers")}
      closeButton="done"
      backdrop="clear"
      collapsedHeight={COLLAPSED_HEIGHT}
      onClose={onClose}
    >
      <Row>
        <Chip label={t("importing.showAll")} onPress={() => hideLayers(() => false)} />
        <Chip label={t("importing.hideAll")} onPress={() => hideLayers(() => true)} />
      </Row>
      <View>
        {layers.slice(0, rowCount).map((layer) => (
          <LayerSwitch
            key={layer.name}
            layer={layer}
            isVisible={!hiddenNames.has(layer.name)}
            onPress={() => toggleLayer(layer.name)}
          />
        ))}
      </View>
      {layers.length > rowCount && (
        <ActionButton
          label={t("importing.moreLayers")}
          variant="secondary"
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: 12 },
  swatch: { width: 14, height: 14, borderRadius: 7 },
  name: { flex: 1 },
});
