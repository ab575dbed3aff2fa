import { buildDimension, buildProject, buildStroke } from "@test/builders";
import { buildExportSource } from "@test/export-sources";
import { runToCompletion } from "@test/run-to-completion";

import { DEFAULT_PAGE_SETUP, layOutPages } from "./page-layout";
import { paintPage } from "./paint-page";

function paintPlan(project) {
  const source = buildExportSource(project);
  const layout = runToCompletion(layOutPages(source, { ...DEFAULT_PAGE_SETUP, scale: 50 }));
  return runToCompletion(paintPage(source, layout, 0));
}

const findText = (picture, text) => picture.texts.find((line) => line.text === text);

test("states the project, date, unit and scale in the title block", () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 8) });

  const { frame } = paintPlan({ unit: "mm", strokes: [buildStroke()] });

  expect(frame.texts.map((line) => line.text)).toEqual(
    expect.arrayContaining(["Flat A", "Plan", "8 Jan 2027", "Millimetres", "1:50 at A3", "1 / 1"]),
  );
});

test("draws dark lines for a dark project", () => {
  const { drawing } = paintPlan({ background: "dark", strokes: [buildStroke()] });

  expect(drawing.shapes).toMatchObject([{ style: { stroke: "#1C1C1E" } }]);
});

test("makes 1 m of the scale bar 20 mm long at 1:50", () => {
  const { frame } = paintPlan({ strokes: [buildStroke()] });

  const length = findText(frame, "1").position[0] - findText(frame, "0").position[0];

  expect((length * 25.4) / 72).toBeCloseTo(20);
});

test("turns the north arrow clockwise with the project's north", () => {
  const getLabelX = (northAngleDeg) => {
    const sunStudy = { ...buildProject().sunStudy, northAngleDeg };
    return findText(paintPlan({ sunStudy, strokes: [buildStroke()] }).frame, "N").position[0];
  };

  expect(getLabelX(90)).toBeGreaterThan(getLabelX(0));
});

test("staggers the numbers of neighbouring short dimensions", () => {
  const { drawing } = paintPlan({
    dimensions: [
      buildDimension({ end: [0.1, 0] }),
      buildDimension({ start: [0.1, 0], end: [0.22, 0] }),
    ],
  });

  const [first, second] = drawing.texts;

  expect(second.position[1] - first.position[1]).toBeCloseTo(8);
});
