import { CATALOG_IDS, FURNITURE_CATEGORIES } from "./catalog";

test("lists every piece in exactly one category", () => {
  expect(FURNITURE_CATEGORIES.flatMap(({ catalogIds }) => catalogIds)).toEqual(CATALOG_IDS);
});
