import { parseObj } from "@/formats/obj/parse-obj";
import { transformBounds3 } from "@/geometry/bounds3";
import { buildImportedAsset } from "@test/builders";
import { buildObjBox } from "@test/model-files";
import { runToCompletion } from "@test/run-to-completion";

import { suggestModelUnitScale, tiltModel } from "./model-placement";

test.each([
  [2, 1],
  [200, 0.01],
  [2000, 0.001],
])("reads an OBJ that is %d units wide at %d metres per unit", (width, expectedScale) => {
  expect(suggestModelUnitScale(runToCompletion(parseObj(buildObjBox(width, 1, 1), [])))).toBe(
    expectedScale,
  );
});

test("a tilted model keeps the centre of its underside", () => {
  const model = runToCompletion(parseObj(buildObjBox(2, 1, 3), []));

  const { transform } = tiltModel(buildImportedAsset(), model);

  expect(transformBounds3(transform, model.bounds)).toEqual({ min: [0, -2, 0], max: [2, -1, 3] });
});
