import type { ElementDrawing, ImportedDrawingItem } from "@/display-list/types";

const VERTICES_PER_PART = 10_000;
const TEXTS_PER_PART = 500;

/** Splits an imported drawing into parts that each fit a time slice. Any other stays whole. */
export function splitDrawing(elementDrawing: ElementDrawing): ElementDrawing[] {
  const item = elementDrawing.items.at(0);
  if (item?.kind !== "imported-drawing") return [elementDrawing];
  const { pathOffsets, texts } = item.drawing;
  const parts: ImportedDrawingItem[] = [];
  let start = 0;
  for (let end = 1; end < pathOffsets.length; end++) {
    const isLastPath = end === pathOffsets.length - 1;
    if (pathOffsets[end] - pathOffsets[start] < VERTICES_PER_PART && !isLastPath) continue;
    parts.push({ ...item, drawing: { ...item.drawing, texts: [] }, pathRange: { start, end } });
    start = end;
  }
  for (let index = 0; index < texts.length; index += TEXTS_PER_PART) {
    const drawing = { ...item.drawing, texts: texts.slice(index, index + TEXTS_PER_PART) };
    parts.push({ ...item, drawing, pathRange: { start: 0, end: 0 } });
  }
  return parts.map((part) => ({ ...elementDrawing, items: [part] }));
}
