import fc from "fast-check";

import { createRectangle } from "@/geometry/shapes";
import { diffByIdentity } from "@/model/identity-cache";
import { DEFAULT_MATERIAL } from "@/model/materials";
import { resolveVisibleElements } from "@/model/resolved-elements";
import { buildFill, buildLayer, buildProject, buildSolid } from "@test/builders";
import { buildRoom, buildRoomWalls } from "@test/building-fixtures";

import { DecalStack, getDecalLevels } from "./decal-levels";

const LAYERS = [buildLayer()];

/** A row of fills of three sizes, each of which overlaps some of its neighbours. */
const FILLS = Array.from({ length: 10 }, (_, index) =>
  buildFill({ boundary: createRectangle([index, 0], [index + 2 + (index % 3), 1]) }),
);

test("the levels after any edits equal those of a fresh stack", () => {
  fc.assert(
    fc.property(fc.array(fc.subarray(FILLS), { minLength: 2 }), (states) => {
      const stack = new DecalStack();
      states.forEach((fills, index) =>
        stack.updateLevels([fills], diffByIdentity(states[index - 1] ?? [], fills), LAYERS),
      );

      const fills = states.at(-1);
      expect(new Map(fills.map((fill) => [fill, stack.getLevel(fill)]))).toEqual(
        getDecalLevels(fills, LAYERS),
      );
    }),
  );
});

test("a fill of a whole room lies on the floor that the room has on a slab", () => {
  const fill = buildFill();
  const slab = buildSolid({ profile: createRectangle([-1, -1], [5, 4]), height: -0.2 });
  const project = buildProject({
    walls: buildRoomWalls(),
    rooms: [buildRoom({ floorMaterialId: DEFAULT_MATERIAL.id })],
    solids: [slab],
    fills: [fill],
  });

  expect(getDecalLevels(resolveVisibleElements(project, new Map()), LAYERS).get(fill)).toBe(1);
});

test("a large fill covers a small one once its layer is moved above", () => {
  const smallFill = buildFill({ boundary: createRectangle([1, 1], [2, 2]) });
  const largeFill = buildFill({ layerId: "other" });
  const fills = [smallFill, largeFill];
  const getLayers = (order) => [buildLayer({ order: 1 }), buildLayer({ id: "other", order })];
  const stack = new DecalStack();
  stack.updateLevels([fills], { removed: [], added: fills }, getLayers(0));

  stack.updateLevels([fills], { removed: [], added: [] }, getLayers(2));

  expect(fills.map((fill) => stack.getLevel(fill))).toEqual([0, 1]);
});
