import { FOREGROUND_COLOR } from "../color-index";
import { readColor, resolveColor } from "./colors";
import type { RecordReader } from "./record-reader";

const LAYER_IS_FROZEN = 1;

export interface Layer {
  readonly name: string;
  color: number;
  /** False for a layer that is off or frozen. */
  isVisible: boolean;
  isFrozen: boolean;
  readonly stylesByColor: Map<number, Style>;
}

/** A layer and an entity colour. Entities with the same pair share one object. */
export interface Style {
  /** The index in `LayerTable.styles`. */
  readonly index: number;
  readonly layer: Layer;
  readonly color: number;
}

/** Returns the `0xRRGGBB` colour of an entity that is in no block. */
export function getDisplayColor(style: Style): number {
  return resolveColor(style.color, style.layer.color, FOREGROUND_COLOR);
}

/** The layers of a file, including those that entities name and its table omits. */
export class LayerTable {
  readonly layers: Layer[] = [];
  readonly styles: Style[] = [];
  /** Names ignore case. The keys are the upper-case name and each spelling that has occurred. */
  private readonly layersByName = new Map<string, Layer>();
  private readonly lastStylesByLayerName = new Map<string, Style>();

  /** `record` is a LAYER table entry. */
  defineLayer(record: RecordReader): void {
    const layer = this.getLayer(record.name);
    layer.color = resolveColor(readColor(record), FOREGROUND_COLOR, FOREGROUND_COLOR);
    layer.isFrozen = (record.getNumber(70, 0) & LAYER_IS_FROZEN) !== 0;
    layer.isVisible = !layer.isFrozen && record.getNumber(62, 0) >= 0;
  }

  /** `record` is an entity. */
  readStyle(record: RecordReader): Style {
    const color = readColor(record);
    const lastStyle = this.lastStylesByLayerName.get(record.layerName);
    if (lastStyle?.color === color) return lastStyle;
    const style = this.getStyle(this.getLayer(record.layerName), color);
    this.lastStylesByLayerName.set(record.layerName, style);
    return style;
  }

  /**
   * Returns the style of a block's entity under an INSERT. Layer 0 and BYBLOCK take the INSERT's
   * layer and colour. A frozen layer hides the whole block, so it takes every entity.
   */
  inheritStyle(style: Style, insertStyle: Style): Style {
    const layer = style.layer.name === "0" ? insertStyle.layer : style.layer;
    const color = resolveColor(style.color, layer.color, getDisplayColor(insertStyle));
    return this.getStyle(insertStyle.layer.isFrozen ? insertStyle.layer : layer, color);
  }

  private getStyle(layer: Layer, color: number): Style {
    let style = layer.stylesByColor.get(color);
    if (!style) {
      style = { index: this.styles.length, layer, color };
      this.styles.push(style);
      layer.stylesByColor.set(color, style);
    }
    return style;
  }

  private getLayer(name: string): Layer {
    let layer = this.layersByName.get(name);
    if (!layer) {
      layer = this.layersByName.get(name.toUpperCase()) ?? this.addLayer(name);
      this.layersByName.set(name, layer).set(name.toUpperCase(), layer);
    }
    return layer;
  }

  private addLayer(name: string): Layer {
    const stylesByColor = new Map<number, Style>();
    const layer = {
      name,
      color: FOREGROUND_COLOR,
      isVisible: true,
      isFrozen: false,
      stylesByColor,
    };
    this.layers.push(layer);
    return layer;
  }
}
