import type { Size } from "@/geometry/types";

import type { ResizeOptions } from "./services";

interface ResizeLayout {
  /** The part of the source image to keep, in its pixels. */
  readonly crop: Size & { readonly originX: number; readonly originY: number };
  readonly outputSize: Size;
}

export function getResizeLayout(source: Size, options: ResizeOptions): ResizeLayout {
  const shortSide = Math.min(source.width, source.height);
  const width = options.cropToSquare ? shortSide : source.width;
  const height = options.cropToSquare ? shortSide : source.height;
  const scale = Math.min(1, options.maxSide / Math.max(width, height));
  return {
    crop: {
      originX: Math.floor((source.width - width) / 2),
      originY: Math.floor((source.height - height) / 2),
      width,
      height,
    },
    outputSize: {
      width: Math.max(1, Math.round(width * scale)),
      height: Math.max(1, Math.round(height * scale)),
    },
  };
}
