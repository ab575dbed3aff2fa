import { createI18n } from "@/i18n/create-i18n";

import { formatModifiedDate } from "./format-modified-date";

const now = new Date("2027-03-01T15:00");

test.each([
  ["2027-03-01T14:38", "Today, 14:38"],
  ["2027-02-28T23:59", "Yesterday"],
  ["2027-01-04T10:00", "4 Jan"],
  ["2026-12-28T10:00", "28 Dec 2026"],
])("formats %s as %p on 1 March 2027", (timestamp, expectedText) => {
  const { t } = createI18n("en");

  expect(formatModifiedDate(new Date(timestamp), now, "en-GB", t)).toBe(expectedText);
});

test("writes a date in the order of the locale", () => {
  const { t } = createI18n("zh-Hans");

  expect(formatModifiedDate(new Date("2026-12-28T10:00"), now, "zh-Hans", t)).toBe(
    "2026年12月28日",
  );
});
