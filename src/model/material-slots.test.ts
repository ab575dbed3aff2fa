import { findSlotIndex, getMaterialSlots } from "./material-slots";

const WALL = {
  elementType: "wall",
  start: [0, 0],
  end: [4, 0],
  innerMaterialId: "plaster",
  outerMaterialId: "plaster",
};

test.each([
  ["left", [0, 1, 0], "innerMaterialId"],
  ["left", [0, -1, 0], "outerMaterialId"],
  ["right", [0, 1, 0], "outerMaterialId"],
  ["left", [1, 0, 0], "innerMaterialId"],
])("with its inner side on the %s, a wall's face toward %j sets %s", (innerSide, normal, field) => {
  const wall = { ...WALL, innerSide };

  const slot = getMaterialSlots(wall)[findSlotIndex(wall, "plaster", normal)];

  expect(slot.assignMaterial("brick")).toEqual({ ...wall, [field]: "brick" });
});
