import type { PausableTask } from "@/formats/time-slices";
import type { DrawingLayer } from "@/model/parsed-drawing";

import { formatColor, Palette } from "./colors";
import type { DxfDocument } from "./document";
import { getDisplayColor } from "./layer-table";

const PATHS_PER_STEP = 32_768;

export interface ResolvedStyle {
  readonly layerIndex: number;
  readonly colorIndex: number;
  readonly isVisible: boolean;
}

interface ResolvedStyles {
  /** The layers that have content, in the file's order. */
  readonly layers: DrawingLayer[];
  readonly colors: string[];
  /** Indexed by `Style.index`. */
  readonly styles: ResolvedStyle[];
}

/** Builds the drawing's layer list and palette from the styles that model space uses. */
export function* resolveStyles({
  layerTable,
  modelSpace,
}: DxfDocument): PausableTask<ResolvedStyles> {
  const useCounts = new Uint32Array(layerTable.styles.length);
  const { pathCount, pathStyleIndices } = modelSpace.paths;
  for (let start = 0; start < pathCount; start += PATHS_PER_STEP) {
    const end = Math.min(start + PATHS_PER_STEP, pathCount);
    for (let index = start; index < end; index++) useCounts[pathStyleIndices[index]]++;
    yield end / pathCount;
  }
  for (const text of modelSpace.texts) useCounts[text.style.index]++;
  const usedStyles = layerTable.styles.filter((style) => useCounts[style.index] > 0);

  const useCountsByColor = new Map<number, number>();
  for (const style of usedStyles) {
    const color = getDisplayColor(style);
    useCountsByColor.set(color, (useCountsByColor.get(color) ?? 0) + useCounts[style.index]);
  }
  const palette = new Palette(useCountsByColor);

  const usedLayers = new Set(usedStyles.map((style) => style.layer));
  const layers = layerTable.layers.filter((layer) => usedLayers.has(layer));
  const indicesByLayer = new Map(layers.map((layer, index) => [layer, index]));
  return {
    layers: layers.map(({ name, color, isVisible }) => ({
      name,
      color: formatColor(color),
      visible: isVisible,
    })),
    colors: palette.colors.map(formatColor),
    styles: layerTable.styles.map((style) => ({
      layerIndex: indicesByLayer.get(style.layer) ?? -1,
      colorIndex: palette.getIndex(getDisplayColor(style)),
      isVisible: style.layer.isVisible,
    })),
  };
}
