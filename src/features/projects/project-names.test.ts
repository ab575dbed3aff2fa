import { createI18n } from "@/i18n/create-i18n";

import { createCopyName, matchesQuery } from "./project-names";

const { t } = createI18n("en");

describe("createCopyName", () => {
  test("numbers a copy whose name is taken", () => {
    expect(createCopyName("Flat A", ["Flat A", "Flat A copy"], t)).toBe("Flat A copy 2");
  });

  test("shortens a 60-character name to make room for the suffix", () => {
    expect(createCopyName("x".repeat(60), [], t)).toBe(`${"x".repeat(55)} copy`);
  });

  test("does not split a surrogate pair", () => {
    expect(createCopyName("🏠".repeat(30), [], t)).toBe(`${"🏠".repeat(27)} copy`);
  });
});

describe("matchesQuery", () => {
  test.each([
    ["Garden pavilion", "PAV"],
    ["Garden pavilion", " pavilion garden "],
    ["Café Müller", "cafe muller"],
    ["Hauptstraße 4", "strasse"],
    ["上海公寓", "公寓"],
  ])("finds %p with %p", (name, query) => {
    expect(matchesQuery(name, query)).toBe(true);
  });

  test("requires every word of the query", () => {
    expect(matchesQuery("Garden pavilion", "garden wall")).toBe(false);
  });
});
