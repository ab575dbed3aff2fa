import fc from "fast-check";

import { getElementMesh } from "@/meshes/element-mesh";
import { resolveBuilding } from "@/model/building/building-index";
import { getMoldingLength } from "@/model/building/molding";
import { fromProjectFile, toProjectFile } from "@/model/project";
import { projectFileSchema } from "@/model/schemas/project";

import { buildProject } from "../../../test/builders";
import { buildRoom, buildRoomWalls, getRoomAreas } from "../../../test/building-fixtures";
import { createTestEditor } from "../../../test/editor-driver";
import { getSignedVolume } from "../../../test/mesh-measures";
import {
  deleteSelection,
  duplicateSelection,
  mirrorSelection,
} from "../selection/selection-commands";

const RUN_COUNT = 20;

const coordinate = fc.integer({ min: -2, max: 10 }).map((step) => step / 2);
const point = fc.tuple(coordinate, coordinate);

function tapWith(toolId) {
  return (editor, points) => {
    editor.activateTool(toolId);
    editor.tapPlane(...points);
    editor.activateTool("select");
  };
}

function selectAnd(command) {
  return (editor, points) => {
    editor.tapPlane(points[0]);
    if (editor.getSelectedIds().length > 0)
      editor.toolController.runCommand(() => command(editor, points));
  };
}

const ACTIONS = {
  wall: tapWith("wall"),
  door: tapWith("door"),
  window: tapWith("window"),
  room: tapWith("room"),
  molding: tapWith("molding"),
  drag: selectAnd((editor, points) => editor.dragPlane(points[0], points[1])),
  delete: selectAnd(({ context }) => deleteSelection(context)),
  duplicate: selectAnd(({ context }) => duplicateSelection(context)),
  mirror: selectAnd(({ context }) => mirrorSelection(context, "u")),
};

const steps = fc.array(
  fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.array(point, { minLength: 2, maxLength: 4 }),
  ),
  { minLength: 10, maxLength: 25 },
);

function buildRandomProject(actions) {
  const editor = createTestEditor({ walls: buildRoomWalls(), rooms: [buildRoom()] });
  for (const [name, points] of actions) ACTIONS[name](editor, points);
  return editor.getProject();
}

function summarizeBuilding(project) {
  const { walls, openings, moldings } = resolveBuilding(project);
  return {
    volumes: walls.map((wall) => getSignedVolume(getElementMesh(wall)).toFixed(6)),
    openingIds: openings.map(({ id }) => id),
    areas: getRoomAreas(project),
    moldingLengths: moldings.map((molding) => getMoldingLength(molding).toFixed(3)),
  };
}

test("a building is the same after random edits as after reopening it", () => {
  fc.assert(
    fc.property(steps, (actions) => {
      const project = buildRandomProject(actions);
      const expected = summarizeBuilding(project);
      resolveBuilding(buildProject());

      const reopened = fromProjectFile(projectFileSchema.parse(toProjectFile(project)));

      expect(summarizeBuilding(reopened)).toEqual(expected);
    }),
    { numRuns: RUN_COUNT },
  );
});

test("random edits leave every opening in its wall", () => {
  fc.assert(
    fc.property(steps, (actions) => {
      expect(resolveBuilding(buildRandomProject(actions)).failures).toEqual([]);
    }),
    { numRuns: RUN_COUNT },
  );
});
