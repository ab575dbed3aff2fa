export const FONT_FAMILIES = {
  regular: "MonaSans_400Regular",
  medium: "MonaSans_500Medium",
  semibold: "MonaSans_600SemiBold",
  bold: "MonaSans_700Bold",
  script: "Galada_400Regular",
} as const;

export const MAX_FONT_SCALE = 1.3;

export const TEXT_STYLES = {
  wordmark: { fontFamily: FONT_FAMILIES.script, fontSize: 30, lineHeight: 48 },
  headline: { fontFamily: FONT_FAMILIES.semibold, fontSize: 19, lineHeight: 25 },
  sheetTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 18, lineHeight: 24 },
  screenTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, lineHeight: 22 },
  sectionTitle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  button: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 21 },
  row: { fontFamily: FONT_FAMILIES.medium, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  field: { fontFamily: FONT_FAMILIES.medium, fontSize: 15 },
  chipStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 19 },
  chip: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 19 },
  description: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 17 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
} as const;

export type TextVariant = keyof typeof TEXT_STYLES;
