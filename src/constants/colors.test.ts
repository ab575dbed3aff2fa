import { getContrastRatio } from "@/model/color";

import { COLORS } from "./colors";

const BACKGROUND_TOKENS = [
  "screenBackground",
  "surfaceBackground",
  "controlBackground",
  "fieldBackground",
  "selectionBackground",
  "canvasBackground",
  "renderBackground",
];

describe.each(Object.entries(COLORS))("in the %s scheme", (_scheme, colors) => {
  const getLowestRatio = (token, backgrounds) =>
    Math.min(...backgrounds.map((background) => getContrastRatio(colors[token], background)));

  test.each(["foreground", "mutedForeground", "linkForeground", "statusNegative"])(
    "%s has WCAG AA text contrast on every background",
    (token) => {
      const backgrounds = BACKGROUND_TOKENS.map((backgroundToken) => colors[backgroundToken]);

      expect(getLowestRatio(token, backgrounds)).toBeGreaterThanOrEqual(4.5);
    },
  );

  test("activeForeground has WCAG AA text contrast across activeGradient", () => {
    expect(getLowestRatio("activeForeground", colors.activeGradient)).toBeGreaterThanOrEqual(4.5);
  });

  test.each(["selectionOutline", "snapIndicator"])(
    "%s has WCAG AA non-text contrast on the canvas",
    (token) => {
      expect(getLowestRatio(token, [colors.canvasBackground])).toBeGreaterThanOrEqual(3);
    },
  );
});
