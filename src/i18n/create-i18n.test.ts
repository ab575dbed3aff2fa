import { createI18n } from "./create-i18n";

function listMessages(resource: object, prefix = ""): [key: string, message: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function getMessages(language: string) {
  return listMessages(createI18n("en").getResourceBundle(language, "translation"));
}

function getKeys(language: string) {
  return getMessages(language)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(language: string) {
  return Object.fromEntries(
    getMessages(language).map(([key, message]) => [key, (message.match(/{{.+?}}/g) ?? []).sort()]),
  );
}

test("German has exactly the English keys", () => {
  expect(getKeys("de")).toEqual(getKeys("en"));
});

test("Chinese has exactly the English keys, except singular forms", () => {
  expect(getKeys("zh-Hans")).toEqual(getKeys("en").filter((key) => !key.endsWith("_one")));
});

test.each(["de", "zh-Hans"])(
  "every %s message has the placeholders of its English one",
  (language) => {
    expect(getPlaceholdersByKey("en")).toMatchObject(getPlaceholdersByKey(language));
  },
);

test.each([
  ["en", 1, "1 item"],
  ["en", 2, "2 items"],
  ["de", 1, "1 Objekt"],
  ["de", 2, "2 Objekte"],
  ["zh-Hans", 1, "1 个对象"],
] as const)("%s selects the plural form for a count of %d", (language, count, expected) => {
  expect(createI18n(language).t("layers.itemCount", { count })).toBe(expected);
});

test.each([
  ["en", "12,500 items"],
  ["de", "12.500 Objekte"],
  ["zh-Hans", "12,500 个对象"],
] as const)("%s formats a count with its thousands separator", (language, expected) => {
  expect(createI18n(language).t("layers.itemCount", { count: 12_500 })).toBe(expected);
});
