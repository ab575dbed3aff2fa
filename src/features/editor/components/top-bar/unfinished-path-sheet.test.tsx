import { screen } from "@testing-library/react-native";

import { PROJECT_ID } from "@test/builders";
import { pressWhenShown } from "@test/import-actions";
import { toPoints } from "@test/points";
import { canvas, chooseTool, pressControl, renderEditor } from "@test/render-editor";

const CROSSING_POINTS = toPoints(0, 0, 3, 2, 3, 0, 0, 2);

async function leaveWithCrossingLasso(answer) {
  const { projectStore } = await renderEditor();
  chooseTool("Lasso", "Straight lines");
  canvas.tapPlane(...CROSSING_POINTS);
  pressControl("Back");
  await pressWhenShown(answer);
  return projectStore;
}

test.each([
  ["Save it as a line and leave", [{ points: CROSSING_POINTS, closed: false }]],
  ["Discard it and leave", []],
])("Back with a refused path offers “%s”", async (answer, expectedStrokes) => {
  const projectStore = await leaveWithCrossingLasso(answer);
  await screen.findByLabelText("Search");

  expect((await projectStore.load(PROJECT_ID)).project.strokes).toMatchObject(expectedStrokes);
});

test("“Keep drawing” returns to the path", async () => {
  await leaveWithCrossingLasso("Keep drawing");

  expect(screen.getByLabelText("Length")).toBeOnTheScreen();
});
