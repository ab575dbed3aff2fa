import { sunStudySchema } from "./schemas/presentation";
import {
  getColorWarmth,
  getDaylightFraction,
  getDayOfYear,
  getMonthAndDay,
  getStudySun,
  getSunAngles,
  getSunDirection,
  getWarmthColor,
  SUN_PRESETS,
} from "./sun";

function getStudyAngles(study) {
  return getSunAngles(getStudySun(sunStudySchema.parse(study)).direction);
}

describe("sun angles", () => {
  test("a sun in the east shines west and down", () => {
    expect(getSunDirection({ azimuthDeg: 90, altitudeDeg: 30 })).toEqual([
      expect.closeTo(-0.866),
      expect.closeTo(0),
      expect.closeTo(-0.5),
    ]);
  });

  test.each([
    [[0, -2, -2], 0, 45],
    [[3, 3, 0], 225, 0],
    [[-1, 0, 1], 90, -45],
  ])("light along %j comes from azimuth %d and altitude %d", (direction, azimuth, altitude) => {
    expect(getSunAngles(direction)).toEqual({
      azimuthDeg: expect.closeTo(azimuth),
      altitudeDeg: expect.closeTo(altitude),
    });
  });

  test.each([
    ["noon", 1],
    ["night", 0],
  ])("the %s preset has a daylight fraction of %d", (name, expectedFraction) => {
    expect(getDaylightFraction(SUN_PRESETS[name].direction)).toBe(expectedFraction);
  });
});

describe("warmth", () => {
  const WARMTH_COLORS = [
    [0, "#FFFFFF"],
    [0.5, "#FFDCAF"],
    [1, "#FFB95F"],
  ];

  test.each(WARMTH_COLORS)("%d has the colour %s", (warmth, color) => {
    expect(getWarmthColor(warmth)).toBe(color);
  });

  test.each(WARMTH_COLORS)("%d is read from the colour %s", (warmth, color) => {
    expect(getColorWarmth(color)).toBe(warmth);
  });

  test("a blue light has no warmth", () => {
    expect(getColorWarmth("#88aaff")).toBe(0);
  });
});

describe("the sun study", () => {
  // The noon altitude is 90° minus the difference between latitude and declination (±23.44°).
  test.each([
    [6, 51.5, 61.9],
    [12, 51.5, 15.1],
    [12, -33.9, 79.5],
    [12, 90, -23.2],
  ])("at noon in month %d at latitude %d the altitude is %d", (month, latitudeDeg, altitude) => {
    const angles = getStudyAngles({ month, day: 21, solarHour: 12, latitudeDeg });

    expect(angles.altitudeDeg).toBeCloseTo(altitude, 0);
  });

  test("the sun is due south at solar noon on the day when clock noon differs most", () => {
    expect(getStudyAngles({ month: 11, day: 3, solarHour: 12 }).azimuthDeg).toBeCloseTo(180, 0);
  });

  test("the sun is due east at 06:00 on the equinox", () => {
    expect(getStudyAngles({ month: 3, day: 20, solarHour: 6 }).azimuthDeg).toBeCloseTo(90, 0);
  });

  test("the noon sun is on the left of a plan whose north points right", () => {
    expect(getStudyAngles({ solarHour: 12, northAngleDeg: 90 }).azimuthDeg).toBeCloseTo(270, 0);
  });
});

describe.each([
  [1, { month: 1, day: 1 }],
  [60, { month: 2, day: 29 }],
  [366, { month: 12, day: 31 }],
])("day %i of the study year", (dayOfYear, monthAndDay) => {
  test("converts to its date", () => {
    expect(getMonthAndDay(dayOfYear)).toEqual(monthAndDay);
  });

  test("is read from its date", () => {
    expect(getDayOfYear(monthAndDay)).toBe(dayOfYear);
  });
});
