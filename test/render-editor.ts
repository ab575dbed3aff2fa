import { act, fireEvent, screen, within } from "expo-router/testing-library";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { GROUND_PLANE } from "@/geometry/plane";
import type { Project } from "@/model/schemas/project";
import { createPersistence } from "@/persistence/persistence";
import type { Touch } from "@/tools/touch-router";
import {
  createOrthographicViewport,
  DEFAULT_ORTHOGRAPHIC_CAMERA,
} from "@/tools/viewport/orthographic";
import { projectPlanePoint } from "@/tools/viewport/viewport";

import { buildProject } from "./builders";
import { createFakeServices } from "./fakes/fake-services";
import { renderApp } from "./render-app";
import { CANVAS_SIZE, createTouchDriver } from "./touch-driver";

const TOP_BAR_HEIGHT = 144;
const AUTOSAVE_DELAY_MS = 2000;

const INITIAL_VIEWPORT = createOrthographicViewport(
  DEFAULT_ORTHOGRAPHIC_CAMERA,
  GROUND_PLANE,
  CANVAS_SIZE,
);

function sendTouches(handlerName: string, changedTouches: readonly Touch[]) {
  act(() => getByGestureTestId("canvas-gesture").handlers[handlerName]({ changedTouches }));
}

/** Touches the Editor's canvas. Plane points are right for a project that opened empty. */
export const canvas = createTouchDriver(
  {
    handleTouchesDown: (touches) => sendTouches("onTouchesDown", touches),
    handleTouchesMove: (touches) => sendTouches("onTouchesMove", touches),
    handleTouchesUp: (touches) => sendTouches("onTouchesUp", touches),
  },
  (point) => projectPlanePoint(INITIAL_VIEWPORT, point),
);

/** Jest has no layout engine, so this gives the Editor the size of a phone. */
export async function layOutEditor() {
  fireEvent(await screen.findByTestId("canvas"), "layout", {
    nativeEvent: { layout: CANVAS_SIZE },
  });
  fireEvent(screen.getByTestId("canvas-controls"), "layout", {
    nativeEvent: { layout: { y: TOP_BAR_HEIGHT } },
  });
}

/** Of several controls with `label`, presses the one drawn on top. */
export function pressControl(label: string) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
}

export function chooseTool(group: string, variant?: string) {
  fireEvent.press(within(screen.getByTestId("toolbar")).getByLabelText(group));
  if (variant) pressControl(variant);
}

/** Types into a number field as a hardware keyboard does. */
export function enterNumber(label: string, text: string) {
  const getField = () =>
    screen.getAllByLabelText(label).findLast((element) => element.type === "TextInput");
  fireEvent.changeText(getField(), text);
  fireEvent(getField(), "submitEditing");
}

/** Stores a project and opens it in the real Editor route. */
export async function renderEditor(
  overrides: Partial<Project> = {},
  services = createFakeServices(),
) {
  const project = buildProject(overrides);
  await createPersistence(services).projectStore.save(project);
  const app = renderApp({ services, initialUrl: `/editor/${project.id}` });
  await layOutEditor();

  /** Waits for the autosave, and reads the project back from storage. */
  async function loadSavedProject() {
    act(() => jest.advanceTimersByTime(AUTOSAVE_DELAY_MS));
    await screen.findByText("Saved", { includeHiddenElements: true });
    return (await app.projectStore.load(project.id)).project;
  }

  return Object.assign(app, { loadSavedProject });
}
