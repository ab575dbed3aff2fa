import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { ListItem } from "@/components/list-item";
import { showToast } from "@/components/toast";
import { useEditor, useProjectUnit } from "@/features/editor/editor-context";
import { getBoundsSize } from "@/geometry/bounds";
import { getFrameSize } from "@/geometry/frame";
import { describeError } from "@/i18n/describe-error";
import { CONVERSION_LIMITS, convertDrawing, measureConversion } from "@/model/drawing-conversion";
import { addElements, removeElements } from "@/model/edits/element-edits";
import type { ParsedDrawing } from "@/model/parsed-drawing";
import { getAssetMatrix, getLayerVisibility } from "@/model/resolved-elements";
import type { ImportedAsset } from "@/model/schemas/elements";

import { DrawingLayersSheet } from "./drawing-layers-sheet";
import { ValueRow } from "./value-row";
import { useSizeFormat } from "../hooks/use-size-format";

interface DrawingActionsProps {
  asset: ImportedAsset;
  drawing: ParsedDrawing;
}

function ConversionItem({ asset, drawing }: DrawingActionsProps) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const { elementCount } = useMemo(() => measureConversion(asset, drawing), [asset, drawing]);

  function replaceDrawing() {
    try {
      const elements = convertDrawing(asset, drawing, context.createId);
      context.applyEdit("convert", (project) =>
        addElements(removeElements(project, [asset]), elements),
      );
      context.selectElements([]);
      showToast(t("importing.conversion.done"), "success");
    } catch (error) {
      showToast(describeError(error, t), "error");
    }
  }

  return (
    <ListItem
      label={t("importing.conversion.action")}
      description={t("importing.conversion.description", { elementCount, ...CONVERSION_LIMITS })}
      icon="vector-polyline-edit"
      isDisabled={elementCount === 0}
      onPress={replaceDrawing}
    />
  );
}

/** The Inspector's rows for one imported drawing. */
export function DrawingActions({ asset, drawing }: DrawingActionsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatSize = useSizeFormat(useProjectUnit());
  const [areLayersOpen, setAreLayersOpen] = useState(false);
  const size = getFrameSize(getAssetMatrix(asset), getBoundsSize(drawing.bounds));
  return (
    <>
      <ValueRow label={t("importing.size")} value={formatSize(size)} />
      <View>
        <ListItem
          label={t("importing.drawingLayers")}
          description={t("importing.visibleLayerCount", {
            visibleCount: getLayerVisibility(asset, drawing).filter(Boolean).length,
            layerCount: drawing.layers.length,
          })}
          icon="layers-triple-outline"
          accessory={<Icon name="chevron-right" color={colors.mutedForeground} />}
          onPress={() => setAreLayersOpen(true)}
        />
        <ConversionItem asset={asset} drawing={drawing} />
      </View>
      {areLayersOpen && (
        <DrawingLayersSheet
          asset={asset}
          layers={drawing.layers}
          onClose={() => setAreLayersOpen(false)}
        />
      )}
    </>
  );
}
