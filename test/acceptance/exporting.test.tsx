import { PDFDocument } from "@cantoo/pdf-lib";
import DxfParser from "dxf-parser";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { strFromU8, unzipSync } from "fflate";

import { createRectangle } from "@/geometry/shapes";

import { buildDimension, buildLabel, buildLayer, buildSolid, buildStroke } from "../builders";
import { canvas, chooseTool, pressControl, renderEditor } from "../render-editor";

async function chooseFormat(label) {
  fireEvent.press(await screen.findByLabelText("Export"));
  pressControl(label);
}

async function openSheetPreview() {
  await chooseFormat("Sheet to scale");
  pressControl("Preview sheet");
  await waitFor(() => expect(screen.getByLabelText("Share Flat A.pdf")).toBeEnabled());
}

async function shareFile({ shareSheet }, buttonLabel) {
  fireEvent.press(await screen.findByLabelText(buttonLabel));
  await waitFor(() => expect(shareSheet.sharedFiles).toHaveLength(1));
  return shareSheet.sharedFiles[0];
}

test("acceptance 7: a DXF holds only the visible layer's entities, with its dimensions", async () => {
  const { services } = await renderEditor({
    layers: [buildLayer({ name: "Walls" }), buildLayer({ id: "notes", name: "Notes", order: 1 })],
    strokes: [buildStroke(), buildStroke({ layerId: "notes" })],
    dimensions: [buildDimension(), buildDimension({ layerId: "notes" })],
  });
  pressControl("Layers");
  pressControl("Hide Notes");
  pressControl("Done");

  await chooseFormat("CAD drawing");
  const file = await shareFile(services, "Share Flat A.dxf");

  expect(new DxfParser().parseSync(strFromU8(file.bytes)).entities).toMatchObject([
    { type: "POLYLINE", layer: "Walls" },
    { type: "DIMENSION", layer: "Walls" },
  ]);
});

test("a package has the latest edit when saving has failed", async () => {
  const { services, projectStore } = await renderEditor();
  jest.spyOn(projectStore, "save").mockRejectedValue(new Error("Injected fault in save"));
  chooseTool("Lasso", "Rectangle");
  canvas.dragPlane([0, 0], [4, 3]);

  await chooseFormat("Project package");
  const file = await shareFile(services, "Share Flat A.rjproject");

  expect(JSON.parse(strFromU8(unzipSync(file.bytes)["project.json"])).strokes).toHaveLength(1);
});

test("a format with nothing to export says so and cannot be shared", async () => {
  await renderEditor({ strokes: [buildStroke()] });

  await chooseFormat("3D scene");

  expect(await screen.findByText(/nothing to export in 3D/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Share Flat A.usdz")).toBeDisabled();
});

test("a full device shows an error, and a retry shares the file", async () => {
  const { services } = await renderEditor({ solids: [buildSolid()] });
  services.fileSystem.setFreeSpace(100);
  await chooseFormat("3D scene");
  pressControl("Share Flat A.usdz");
  await screen.findByText(/out of space/);

  services.fileSystem.setFreeSpace(Infinity);

  expect(await shareFile(services, "Share Flat A.usdz")).toMatchObject({
    name: "Flat A.usdz",
    mimeType: "model/vnd.usdz+zip",
  });
});

test("a cancelled export shares nothing", async () => {
  const { services } = await renderEditor({ strokes: [buildStroke()] });
  await chooseFormat("CAD drawing");
  pressControl("Share Flat A.dxf");

  pressControl("Cancel");
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test("a PDF has a page for the plan and one for each chosen elevation", async () => {
  const { services } = await renderEditor({ solids: [buildSolid()] });
  await openSheetPreview();

  pressControl("Front elevation");
  const file = await shareFile(services, "Share Flat A.pdf");

  expect((await PDFDocument.load(file.bytes)).getPageCount()).toBe(2);
});

test("a drawing that does not fit its paper says so before export", async () => {
  await renderEditor({ strokes: [buildStroke({ points: createRectangle([0, 0], [180, 100]) })] });
  await openSheetPreview();

  pressControl("A4");

  expect(await screen.findByText(/does not fit A4 at 1:500/)).toBeOnTheScreen();
});

test("a character that no font has is reported before sharing", async () => {
  const { services } = await renderEditor({ labels: [buildLabel({ text: "Sofa 🛋" })] });
  await openSheetPreview();

  pressControl("Share Flat A.pdf");

  expect(await screen.findByText(/empty box: 🛋/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
  expect((await shareFile(services, "Share anyway")).name).toBe("Flat A.pdf");
});
