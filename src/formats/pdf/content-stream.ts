import { mergeUint8Arrays, type PDFOperator } from "@cantoo/pdf-lib";
import { strToU8, Zlib } from "three/examples/jsm/libs/fflate.module.js";

import type { PausableTask } from "../time-slices";

/** Text is converted and compressed in chunks of about this many characters. */
const CHUNK_LENGTH = 32_768;

/** Rewrites SVG path data as text, since an operator object per vertex is slow on a phone. */
function toPathOperators(pathData: string): string {
  // An operator follows its operands, so each command's letter ends the command before it.
  return pathData
    .split("M")
    .map((subpath) => subpath && subpath.replace("L", " m\n") + "L")
    .join("")
    .replaceAll("ZL", " l h\n")
    .replaceAll("L", " l\n");
}

/** A page's operators. They are compressed as they arrive, so their text is never held whole. */
export class ContentStream {
  private pendingText = "";
  private readonly chunks: Uint8Array[] = [];
  /** The PDF library's own `flateStream` takes several times as long to save a tenth of the size. */
  private readonly compressor = new Zlib({ level: 1 }, (chunk) => this.chunks.push(chunk));

  addOperators(...operators: (PDFOperator | string)[]): void {
    this.pendingText += operators.join("\n") + "\n";
    if (this.pendingText.length < CHUNK_LENGTH) return;
    this.compressor.push(strToU8(this.pendingText));
    this.pendingText = "";
  }

  *addPathData(pathData: string): PausableTask<void> {
    let start = 0;
    while (start < pathData.length) {
      const subpathStart = pathData.indexOf("M", start + CHUNK_LENGTH);
      const end = subpathStart < 0 ? pathData.length : subpathStart;
      this.addOperators(toPathOperators(pathData.slice(start, end)));
      start = end;
      yield end / pathData.length;
    }
  }

  /** Ends the stream and returns it in the zlib format. */
  finishStream(): Uint8Array {
    this.compressor.push(strToU8(this.pendingText), true);
    return mergeUint8Arrays(this.chunks);
  }
}
