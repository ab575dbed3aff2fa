import { getDateLocale, resolveLanguage } from "./languages";

test("uses the chosen language whatever the device prefers", () => {
  expect(resolveLanguage("de", ["en-GB"])).toBe("de");
});

test("follows the first device language that Lintel has", () => {
  expect(resolveLanguage(null, ["fr-CH", "zh-Hans-CN", "en-US"])).toBe("zh-Hans");
});

test("falls back to English", () => {
  expect(resolveLanguage(null, ["fr-FR"])).toBe("en");
});

test("formats dates for the device's region of the language", () => {
  expect(getDateLocale("en", ["de-AT", "en-AU"])).toBe("en-AU");
});
