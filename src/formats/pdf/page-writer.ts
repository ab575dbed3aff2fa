import * as pdfLib from "@cantoo/pdf-lib";

import type {
  Picture,
  PictureGradient,
  PicturePath,
  PictureText,
} from "@/display-list/picture/types";
import { getBoundsSize } from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { addScaledVector, getUnitVector } from "@/geometry/vector2";

import { type PausableTask, scaleProgress } from "../time-slices";
import { ContentStream } from "./content-stream";
import type { FontSet } from "./font-set";

/** The fraction of a text's width that lies before its position. */
const ANCHOR_FRACTIONS = { start: 0, middle: 0.5, end: 1 };

/** Writing a text takes about as long as writing this many characters of path data. */
const TEXT_COST = 300;

function toColor(hexColor: string): pdfLib.Color {
  return pdfLib.colorString(hexColor).rgb;
}

/** Writes pictures into the content stream of one page. */
export class PageWriter {
  private readonly stream = new ContentStream();
  private readonly fontKeys = new Map<pdfLib.PDFRef, pdfLib.PDFName>();
  private readonly shadings = new Map<string, pdfLib.PDFDict>();

  constructor(
    private readonly page: pdfLib.PDFPage,
    private readonly fonts: FontSet,
  ) {
    this.stream.addOperators(
      // A picture's Y points down, and a PDF's up.
      pdfLib.concatTransformationMatrix(1, 0, 0, -1, 0, page.getHeight()),
      pdfLib.setLineCap(pdfLib.LineCapStyle.Round),
      pdfLib.setLineJoin(pdfLib.LineJoinStyle.Round),
    );
  }

  *addPicture({ shapes, texts }: Picture, clipBounds?: Bounds): PausableTask<void> {
    const { stream } = this;
    stream.addOperators(pdfLib.pushGraphicsState());
    if (clipBounds) {
      const rectangle = pdfLib.rectangle(
        clipBounds.minX,
        clipBounds.minY,
        ...getBoundsSize(clipBounds),
      );
      stream.addOperators(rectangle, pdfLib.clip(), pdfLib.endPath());
    }
    const paths = shapes.filter((shape) => shape.kind !== "image");
    const totalLength = paths.reduce(
      (sum, path) => sum + path.pathData.length,
      texts.length * TEXT_COST,
    );
    let writtenLength = 0;
    for (const shape of paths) {
      const startFraction = writtenLength / totalLength;
      writtenLength += shape.pathData.length;
      stream.addOperators(pdfLib.pushGraphicsState());
      const task = shape.kind === "path" ? this.addPath(shape) : this.addGradient(shape);
      yield* scaleProgress(task, startFraction, writtenLength / totalLength);
      stream.addOperators(pdfLib.popGraphicsState());
    }
    for (let index = 0; index < texts.length; index++) {
      this.addText(texts[index]);
      yield (writtenLength + index * TEXT_COST) / totalLength;
    }
    stream.addOperators(pdfLib.popGraphicsState());
  }

  finishPage(): void {
    const { doc, node } = this.page;
    node
      .normalizedEntries()
      .Resources.set(
        pdfLib.PDFName.of("Shading"),
        doc.context.obj(Object.fromEntries(this.shadings)),
      );
    const stream = doc.context.stream(this.stream.finishStream(), { Filter: "FlateDecode" });
    node.addContentStream(doc.context.register(stream));
  }

  private *addPath({ pathData, style }: PicturePath): PausableTask<void> {
    const { fill, stroke, fillOpacity = 1, strokeOpacity = 1, strokeWidth = 1, dashArray } = style;
    if (!fill && !stroke) return;
    const { stream, page } = this;
    if (fillOpacity < 1 || strokeOpacity < 1) {
      const state = page.doc.context.obj({ Type: "ExtGState", ca: fillOpacity, CA: strokeOpacity });
      stream.addOperators(pdfLib.setGraphicsState(page.node.newExtGState("Opacity", state)));
    }
    if (fill) stream.addOperators(pdfLib.setFillingColor(toColor(fill)));
    if (stroke)
      stream.addOperators(
        pdfLib.setStrokingColor(toColor(stroke)),
        pdfLib.setLineWidth(strokeWidth),
      );
    if (dashArray) stream.addOperators(pdfLib.setDashPattern([...dashArray], 0));
    yield* stream.addPathData(pathData);
    if (fill && stroke) stream.addOperators(pdfLib.fillAndStroke());
    else stream.addOperators(fill ? pdfLib.fill() : pdfLib.stroke());
  }

  private *addGradient({
    pathData,
    start,
    end,
    startColor,
    endColor,
  }: PictureGradient): PausableTask<void> {
    const name = `Gradient${this.shadings.size}`;
    const [C0, C1] = [startColor, endColor].map((color) =>
      pdfLib.colorToComponents(toColor(color)),
    );
    // An axial shading with a linear function.
    const shading = this.page.doc.context.obj({
      ShadingType: 2,
      ColorSpace: "DeviceRGB",
      Coords: [...start, ...end],
      Extend: [true, true],
      Function: { FunctionType: 2, Domain: [0, 1], C0, C1, N: 1 },
    });
    this.shadings.set(name, shading);
    yield* this.stream.addPathData(pathData);
    this.stream.addOperators(pdfLib.clip(), pdfLib.endPath(), `/${name} sh`);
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
    this.stream.addOperators(
      pdfLib.beginText(),
      pdfLib.setFillingColor(toColor(line.color)),
      pdfLib.setTextMatrix(cosine, sine, sine, -cosine, ...start),
    );
    for (const { font, text } of runs) {
      const { ref } = font.pdfFont;
      const fontKey = this.fontKeys.get(ref) ?? this.page.node.newFontDictionary("Font", ref);
      this.fontKeys.set(ref, fontKey);
      this.stream.addOperators(
        pdfLib.setFontAndSize(fontKey, fontSize),
        pdfLib.showText(font.encodeText(text)),
      );
    }
    this.stream.addOperators(pdfLib.endText());
  }
}
