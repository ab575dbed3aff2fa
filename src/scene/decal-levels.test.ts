import fc from "fast-check";

import { createRectangle } from "@/geometry/shapes";
import { diffByIdentity } from "@/model/identity-cache";
import { buildFill } from "@test/builders";

import { DecalStack, getDecalLevels } from "./decal-levels";

/** A row of fills of three sizes, each of which overlaps some of its neighbours. */
const FILLS = Array.from({ length: 10 }, (_, index) =>
  buildFill({ boundary: createRectangle([index, 0], [index + 2 + (index % 3), 1]) }),
);

test("the levels after any edits equal those of a fresh stack", () => {
  fc.assert(
    fc.property(fc.array(fc.subarray(FILLS), { minLength: 2 }), (states) => {
      const stack = new DecalStack();
      states.forEach((fills, index) =>
        stack.updateLevels([fills], diffByIdentity(states[index - 1] ?? [], fills)),
      );

      const fills = states.at(-1);
      expect(new Map(fills.map((fill) => [fill, stack.getLevel(fill)]))).toEqual(
        getDecalLevels(fills),
      );
    }),
  );
});
