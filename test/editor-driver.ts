import type { Point2, Point3 } from "@/geometry/types";
import type { Project } from "@/model/schemas/project";
import { createEditor } from "@/store/editor";
import { createSettingsStore } from "@/store/settings-store";
import type { SnapSettings } from "@/tools/snapping/types";
import type { ToolId } from "@/tools/tool-set";
import { projectPlanePoint } from "@/tools/viewport/viewport";

import { buildProject } from "./builders";
import { createFakeServices } from "./fakes/fake-services";
import { CANVAS_SIZE, createTouchDriver } from "./touch-driver";

const NO_SNAPS: SnapSettings = {
  grid: false,
  endpoint: false,
  midpoint: false,
  wireframe: false,
  guides: false,
};

/** The real editor, with no screens, in Top view at `pixelsPerMeter`. */
export function createTestEditor({
  pixelsPerMeter = 100,
  ...project
}: Partial<Project> & { pixelsPerMeter?: number } = {}) {
  const services = createFakeServices();
  const settingsStore = createSettingsStore(services.keyValueStore);
  const editor = createEditor(buildProject(project), { services, settingsStore });
  const { context, toolController, toolStore, viewController } = editor;
  viewController.setCanvasSize(CANVAS_SIZE);
  viewController.setControlInsets({ top: 180, right: 0, bottom: 140, left: 56 });
  editor.viewStore.setState(({ cameras }) => ({
    cameras: { ...cameras, top: { center: [0, 0], pixelsPerMeter } },
  }));

  const driver = createTouchDriver(editor.touchRouter, (point) =>
    projectPlanePoint(context.getViewport(), point),
  );
  const activateTool = (toolId: ToolId) => toolController.activateTool(toolId);

  return {
    ...editor,
    ...driver,
    services,
    settingsStore,
    tools: toolController.tools,
    activateTool,
    getProject: context.getProject,
    getStrokes: () => context.getProject().strokes,
    getSolids: () => context.getProject().solids,
    getSelectedIds: () => context.getSelectedElements().map((element) => element.id),
    getUndoCount: () => editor.documentStore.getState().undoStack.length,
    getFeedback: editor.feedbackStore.getState,
    getRefusalCode: () => editor.feedbackStore.getState().refusal?.code ?? null,
    selectElements: (...elementIds: string[]) => context.selectElements(elementIds),
    /** Switches every other snap off. */
    enableOnlySnaps: (settings: Partial<SnapSettings>) =>
      toolStore.setState({ snapSettings: { ...NO_SNAPS, ...settings } }),
    /** Touches where world points appear in the current view. One point is a tap. */
    dragWorld: (...points: Point3[]) =>
      driver.dragScreen(...points.map(context.getViewport().toScreenPoint)),

    drawPolyline(points: Point2[]) {
      activateTool("polyline");
      driver.tapPlane(...points);
      toolController.tools.polyline.deactivate();
    },
  };
}

export type TestEditor = ReturnType<typeof createTestEditor>;
