import { createI18n } from "./create-i18n";

function listPlaceholdersByKey(resource: object, prefix = ""): [string, string[]][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, (value.match(/{{\w+}}/g) ?? []).sort()]]
      : listPlaceholdersByKey(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language: string) {
  const resource = createI18n("en").getResourceBundle(language, "translation");
  return Object.fromEntries(listPlaceholdersByKey(resource));
}

test.each(["de", "zh-Hans"])(
  "every %s message has the placeholders of its English one",
  (language) => {
    expect(getPlaceholdersByKey("en")).toMatchObject(getPlaceholdersByKey(language));
  },
);
