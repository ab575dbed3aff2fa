import type { TFunction } from "i18next";

const FORMAT_OPTIONS = {
  time: { timeStyle: "short" },
  dayAndMonth: { day: "numeric", month: "short" },
  fullDate: { day: "numeric", month: "short", year: "numeric" },
} as const;

/** Returns "Today, 09:38", "Yesterday", "4 Jan" or "28 Dec 2026", by the local calendar. */
export function formatModifiedDate(date: Date, now: Date, locale: string, t: TFunction): string {
  if (date.toDateString() === now.toDateString()) {
    return t("projects.today", { time: date.toLocaleTimeString(locale, FORMAT_OPTIONS.time) });
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === yesterday.toDateString()) return t("projects.yesterday");
  const isThisYear = date.getFullYear() === now.getFullYear();
  return date.toLocaleDateString(locale, FORMAT_OPTIONS[isThisYear ? "dayAndMonth" : "fullDate"]);
}
