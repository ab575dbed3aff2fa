/**
 * Loads the builds of fontkit that a phone gets. Those for Node need `import.meta`.
 *
 * @jest-environment-options {"customExportConditions": ["react-native"]}
 */

import { decodePDFRawStream, PDFDocument, PDFRawStream } from "@cantoo/pdf-lib";

import { getBounds, getBoundsSize } from "@/geometry/bounds";
import { buildFill, buildImportedAsset, buildLabel, buildStroke } from "@test/builders";
import { buildSampleFlat } from "@test/building-fixtures";
import { buildDxfLine, buildDxfRecord, parseDxfContent } from "@test/dxf-builder";
import { buildExportSource } from "@test/export-sources";

import { nodeBundledAssets } from "../../../dev/services/node-bundled-assets";
import { TaskCancelledError } from "../time-slices";
import { exportPdf } from "./export-pdf";
import { DEFAULT_PAGE_SETUP } from "./page-layout";

function exportProject(project, setup = {}, taskOptions = {}) {
  return exportPdf(
    buildExportSource(project),
    { ...DEFAULT_PAGE_SETUP, ...setup },
    nodeBundledAssets,
    taskOptions,
  );
}

function exportLabel(text) {
  return exportProject({ labels: [buildLabel({ text })] });
}

async function readStreams({ bytes }) {
  const { context } = await PDFDocument.load(bytes);
  return context
    .enumerateIndirectObjects()
    .filter(([, object]) => object instanceof PDFRawStream)
    .map(([, stream]) => Buffer.from(decodePDFRawStream(stream).decode()).toString("latin1"))
    .join("\n");
}

const toMillimeters = (points) => Math.round((points * 254) / 72) / 10;

test("prints 4 m at 1:50 as 80 mm", async () => {
  const file = await exportProject({ strokes: [buildStroke({ color: "#FF0000" })] }, { scale: 50 });

  const [redPath] = (await readStreams(file)).match(/1 0 0 RG[^S]+/);
  const points = Array.from(redPath.matchAll(/(\S+) (\S+) [ml]/g), ([, x, y]) => [
    Number(x),
    Number(y),
  ]);
  expect(getBoundsSize(getBounds(points)).map(toMillimeters)).toEqual([80, 60]);
});

test("prints each line and text of a drawing that takes many time slices once", async () => {
  const lines = Array.from({ length: 12_000 }, (_, index) =>
    buildDxfLine([0, index / 1000], [5, index / 1000]),
  );
  const texts = Array.from({ length: 600 }, () =>
    buildDxfRecord("TEXT", { 1: "A", 10: [1, 1], 40: 1 }),
  );
  const drawing = parseDxfContent({ entities: [...lines, ...texts] });
  const asset = buildImportedAsset({ unitScale: 1 });
  const source = buildExportSource(
    { importedAssets: [asset] },
    new Map([[asset.storedPath, { kind: "drawing", drawing }]]),
  );

  const file = await exportPdf(source, DEFAULT_PAGE_SETUP, nodeBundledAssets);

  // The drawing ends with its last text, and the frame follows it.
  const [operators] = (await readStreams(file)).split("ET\nQ");
  expect([/ m\n\S+ \S+ l\n/g, /\nBT\n/g].map((pattern) => operators.match(pattern).length)).toEqual(
    [12_000, 600],
  );
});

test.each([
  ["A3", "landscape", [420, 297]],
  ["Letter", "portrait", [215.9, 279.4]],
])("writes a page of %s, %s", async (paperName, orientation, expectedSize) => {
  const { bytes } = await exportProject({ strokes: [buildStroke()] }, { paperName, orientation });

  const { width, height } = (await PDFDocument.load(bytes)).getPage(0).getSize();
  expect([width, height].map(toMillimeters)).toEqual(expectedSize);
});

test("keeps the sample flat's sheet under 1 MB", async () => {
  expect((await exportProject(buildSampleFlat())).bytes.length).toBeLessThan(1_000_000);
});

test("writes a gradient fill as a vector shading", async () => {
  const file = await exportProject({ fills: [buildFill({ mode: "gradient", colorB: "#FFFFFF" })] });

  expect(await readStreams(file)).toMatch(/^\/\w+ sh$/m);
});

test("maps German and Chinese glyphs back to their characters, so that text can be selected", async () => {
  const streams = await readStreams(await exportLabel("ü厨"));

  expect(streams).toMatch(/> <00FC>/i);
  expect(streams).toMatch(/> <53A8>/i);
});

test("embeds only the glyphs in use", async () => {
  expect((await exportLabel("厨房")).bytes.length).toBeLessThan(30_000);
});

test("reads the Chinese font only for text that needs it", async () => {
  const readBytes = jest.spyOn(nodeBundledAssets, "readBytes");

  await exportLabel("Küche 12 m²");

  expect(readBytes).not.toHaveBeenCalledWith(expect.stringContaining("NotoSansSC"));
});

test("reports each character that no font has, once", async () => {
  expect((await exportLabel("Sofa 🛋\uFE0F\tש 🛋")).missingCharacters).toEqual(["🛋", "ש"]);
});

test("refuses an empty project", async () => {
  await expect(exportProject({})).rejects.toThrow("pdf-nothing-to-export");
});

test("stops when it is cancelled", async () => {
  const controller = new AbortController();
  const taskOptions = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(exportProject({ strokes: [buildStroke()] }, {}, taskOptions)).rejects.toThrow(
    TaskCancelledError,
  );
});
