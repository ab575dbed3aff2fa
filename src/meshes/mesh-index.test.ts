import { createRectangle } from "@/geometry/shapes";
import { buildSolid, buildStroke } from "@test/builders";

import { MeshIndex } from "./mesh-index";

const DOWNWARD_RAY = { origin: [1, 1, 10], direction: [0, 0, -1] };

test("forgets where a moved solid was", () => {
  const solid = buildSolid();
  const index = new MeshIndex([[solid]]);

  index.setCollections([[{ ...solid, profile: createRectangle([10, 10], [11, 11]) }]]);

  expect(index.findBodies(DOWNWARD_RAY)).toEqual([]);
});

test("returns an edited solid in the project's order", () => {
  const [first, second] = [buildSolid(), buildSolid()];
  const index = new MeshIndex([[first, second]]);

  index.setCollections([[{ ...first, height: 1 }, second]]);

  expect(index.findBodies(DOWNWARD_RAY).map(({ id }) => id)).toEqual([first.id, second.id]);
});

test("leaves line work out of the body bounds only", () => {
  const solid = buildSolid({ profile: createRectangle([0, 0], [2, 2]), height: 1 });
  const stroke = buildStroke({ points: createRectangle([0, 0], [5, 5]) });

  expect(new MeshIndex([[solid], [stroke]])).toMatchObject({
    bodyBounds: { max: [2, 2, 1] },
    worldBounds: { max: [5, 5, 1] },
  });
});
