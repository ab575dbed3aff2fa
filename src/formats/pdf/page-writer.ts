import * as pdfLib from "@cantoo/pdf-lib";
import { strToU8, zlibSync } from "three/examples/jsm/libs/fflate.module.js";

import type {
  Picture,
  PictureGradient,
  PicturePath,
  PictureText,
} from "@/display-list/picture/types";
import { getBoundsSize } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { addScaledVector, getUnitVector } from "@/geometry/vector2";

import type { PausableTask } from "../time-slices";
import type { FontSet } from "./font-set";

/** The fraction of a text's width that lies before its position. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** Rewrites a picture's path as text, since an operator object per vertex is slow on a phone. */
function toPathOperators(pathData: string): string {
  return pathData
    .replace(/M(\S+ [-\d.]+)/g, "\n$1 m")
    .replace(/L(\S+ [-\d.]+)/g, "\n$1 l")
    .replace(/Z/g, "\nh");
}

function toColor(hexColor: string): pdfLib.Color {
  return pdfLib.colorString(hexColor).rgb;
}

/** Writes pictures into the content stream of one page. */
export class PageWriter {
  private readonly operators: (pdfLib.PDFOperator | string)[] = [];
  private readonly fontKeys = new Map<pdfLib.PDFRef, pdfLib.PDFName>();
  private readonly shadings: Record<string, pdfLib.PDFDict> = {};

  constructor(
    private readonly page: pdfLib.PDFPage,
    private readonly fonts: FontSet,
  ) {
    this.operators.push(
      // A picture's Y points down, and a PDF's up.
      pdfLib.concatTransformationMatrix(1, 0, 0, -1, 0, page.getHeight()),
      pdfLib.setLineCap(pdfLib.LineCapStyle.Round),
      pdfLib.setLineJoin(pdfLib.LineJoinStyle.Round),
    );
  }

  *addPicture({ shapes, texts }: Picture, clipBounds?: Bounds): PausableTask<void> {
    const { operators } = this;
    operators.push(pdfLib.pushGraphicsState());
    if (clipBounds) {
      const rectangle = pdfLib.rectangle(
        clipBounds.minX,
        clipBounds.minY,
        ...getBoundsSize(clipBounds),
      );
      operators.push(rectangle, pdfLib.clip(), pdfLib.endPath());
    }
    for (const shape of shapes) {
      operators.push(pdfLib.pushGraphicsState());
      if (shape.kind === "path") this.addPath(shape);
      if (shape.kind === "gradient") this.addGradient(shape);
      operators.push(pdfLib.popGraphicsState());
    }
    for (let index = 0; index < texts.length; index++) {
      this.addText(texts[index]);
      yield index / texts.length;
    }
    operators.push(pdfLib.popGraphicsState());
  }

  finishPage(): void {
    const { doc, node } = this.page;
    node
      .normalizedEntries()
      .Resources.set(pdfLib.PDFName.of("Shading"), doc.context.obj(this.shadings));
    // The library's own `flateStream` takes several times as long to save a tenth of the size.
    const content = zlibSync(strToU8(this.operators.join("\n")), { level: 1 });
    const stream = doc.context.stream(content, { Filter: "FlateDecode" });
    node.addContentStream(doc.context.register(stream));
  }

  private addPath({ pathData, style }: PicturePath): void {
    const { fill, stroke, fillOpacity = 1, strokeOpacity = 1, strokeWidth = 1, dashArray } = style;
    if (!fill && !stroke) return;
    const { operators, page } = this;
    if (fillOpacity < 1 || strokeOpacity < 1) {
      const state = page.doc.context.obj({ Type: "ExtGState", ca: fillOpacity, CA: strokeOpacity });
      operators.push(pdfLib.setGraphicsState(page.node.newExtGState("Opacity", state)));
    }
    if (fill) operators.push(pdfLib.setFillingColor(toColor(fill)));
    if (stroke)
      operators.push(pdfLib.setStrokingColor(toColor(stroke)), pdfLib.setLineWidth(strokeWidth));
    if (dashArray) operators.push(pdfLib.setDashPattern([...dashArray], 0));
    operators.push(toPathOperators(pathData));
    if (fill && stroke) operators.push(pdfLib.fillAndStroke());
    else operators.push(fill ? pdfLib.fill() : pdfLib.stroke());
  }

  private addGradient({ pathData, start, end, startColor, endColor }: PictureGradient): void {
    const name = `Gradient${this.operators.length}`;
    const [C0, C1] = [startColor, endColor].map((color) =>
      pdfLib.colorToComponents(toColor(color)),
    );
    // An axial shading with a linear function.
    this.shadings[name] = this.page.doc.context.obj({
      ShadingType: 2,
      ColorSpace: "DeviceRGB",
      Coords: [...start, ...end],
      Extend: [true, true],
      Function: { FunctionType: 2, Domain: [0, 1], C0, C1, N: 1 },
    });
    this.operators.push(toPathOperators(pathData), pdfLib.clip(), pdfLib.endPath(), `/${name} sh`);
  }

  private addText(line: PictureText): void {
    const { fontSize } = line;
    const runs = this.fonts.splitIntoRuns(line);
    const width = runs.reduce((sum, run) => sum + run.font.measureWidth(run.text), 0) * fontSize;
    const [cosine, sine] = getUnitVector(line.rotation);
    const start = addScaledVector(
      line.position,
      [cosine, sine],
      -width * ANCHOR_FRACTIONS[line.anchor],
    );
    this.operators.push(
      pdfLib.beginText(),
      pdfLib.setFillingColor(toColor(line.color)),
      pdfLib.setTextMatrix(cosine, sine, sine, -cosine, ...start),
    );
    for (const { font, text } of runs) {
      const { ref } = font.pdfFont;
      const fontKey = this.fontKeys.get(ref) ?? this.page.node.newFontDictionary("Font", ref);
      this.fontKeys.set(ref, fontKey);
      this.operators.push(
        pdfLib.setFontAndSize(fontKey, fontSize),
        pdfLib.showText(font.encodeText(text)),
      );
    }
    this.operators.push(pdfLib.endText());
  }
}
