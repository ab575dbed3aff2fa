import { createTranslation } from "@/geometry/matrix4";
import { buildProject } from "@test/builders";
import { buildRoomWalls, createIdentity } from "@test/building-fixtures";

import { transformElements } from "./element-edits";
import { createFurniture } from "../furniture/placement";

const walls = buildRoomWalls();
const backWall = walls.find(({ start, end }) => start[1] === 3 && end[1] === 3);

function buildWardrobe(position) {
  const size = { width: 1, depth: 0.6, height: 2 };
  return { ...createFurniture(createIdentity(), "wardrobe", 0, position), size };
}

function getPositionAfterMove(piece, movedElements) {
  const project = buildProject({ walls, furniture: [piece] });
  return transformElements(project, movedElements, createTranslation([0, 1, 0])).furniture[0]
    .position;
}

test("a piece with its back to a wall moves with that wall", () => {
  expect(getPositionAfterMove(buildWardrobe([2, 2.7]), [backWall])).toEqual([2, 3.7]);
});

test("a free-standing piece stays when a wall moves", () => {
  expect(getPositionAfterMove(buildWardrobe([2, 2]), [backWall])).toEqual([2, 2]);
});

test("a piece that is moved together with its wall moves once", () => {
  const piece = buildWardrobe([2, 2.7]);

  expect(getPositionAfterMove(piece, [backWall, piece])).toEqual([2, 3.7]);
});
