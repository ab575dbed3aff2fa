import { getPosition, getTimes } from "suncalc";

import { clampNumber, toDegrees, toRadians } from "@/geometry/scalar";
import type { Point3 } from "@/geometry/types";

import { mixColors, parseChannels } from "./color";
import type { Light, SunStudy } from "./schemas/presentation";

export interface SunAngles {
  /** The sun's bearing, clockwise from the top of the plan (+Y), in the range [0, 360). */
  readonly azimuthDeg: number;
  /** Negative below the horizon. */
  readonly altitudeDeg: number;
}

export type SunSettings = Pick<Light, "direction" | "intensity" | "color">;

const MILLISECONDS_PER_HOUR = 3_600_000;
const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

/** The range that the user can set. Directly overhead, the sun would have no azimuth. */
export const MIN_SUN_ALTITUDE_DEG = -10;
export const MAX_SUN_ALTITUDE_DEG = 89;

/** A leap year, so that 29 February is a date. The sun's path hardly differs between years. */
const STUDY_YEAR = 2028;
export const STUDY_DAY_COUNT = 366;

/** The sky is dark at the end of civil twilight and fully lit at `DAY_ALTITUDE_DEG`. */
const NIGHT_ALTITUDE_DEG = -6;
const DAY_ALTITUDE_DEG = 18;

/** The colour of light at a warmth of 1. */
const AMBER_COLOR = "#FFB95F";

/** Returns the unit vector along which the light travels. */
export function getSunDirection({ azimuthDeg, altitudeDeg }: SunAngles): Point3 {
  const azimuth = toRadians(azimuthDeg);
  const altitude = toRadians(altitudeDeg);
  return [
    -Math.sin(azimuth) * Math.cos(altitude),
    -Math.cos(azimuth) * Math.cos(altitude),
    -Math.sin(altitude),
  ];
}

/** The inverse of `getSunDirection`. `direction` can have any length. */
export function getSunAngles([x, y, z]: Point3): SunAngles {
  return {
    azimuthDeg: (toDegrees(Math.atan2(x, y)) + 180) % 360,
    altitudeDeg: toDegrees(Math.atan2(-z, Math.hypot(x, y))),
  };
}

/** Returns the brightness of the sky, from 0 at night to 1 by day. */
export function getDaylightFraction(sunDirection: Point3): number {
  const { altitudeDeg } = getSunAngles(sunDirection);
  const fraction = (altitudeDeg - NIGHT_ALTITUDE_DEG) / (DAY_ALTITUDE_DEG - NIGHT_ALTITUDE_DEG);
  return clampNumber(fraction, 0, 1);
}

/** Returns `#RRGGBB` for a `warmth` from 0 (white) to 1 (amber). */
export function getWarmthColor(warmth: number): string {
  return mixColors("#FFFFFF", AMBER_COLOR, clampNumber(warmth, 0, 1));
}

function getRedExcess(color: string): number {
  const [red, , blue] = parseChannels(color);
  return red - blue;
}

/** The inverse of `getWarmthColor`. Any other colour is rated by its excess of red over blue. */
export function getColorWarmth(color: string): number {
  return clampNumber(getRedExcess(color) / getRedExcess(AMBER_COLOR), 0, 1);
}

/** Returns the sun of a clear day, whose light is warmer towards the horizon. */
function getClearSkySun(angles: SunAngles): SunSettings {
  const warmth = Math.cos(toRadians(angles.altitudeDeg)) ** 6;
  return { direction: getSunDirection(angles), intensity: 1, color: getWarmthColor(warmth) };
}

export const SUN_PRESETS = {
  morning: getClearSkySun({ azimuthDeg: 110, altitudeDeg: 30 }),
  noon: getClearSkySun({ azimuthDeg: 205, altitudeDeg: 52 }),
  evening: getClearSkySun({ azimuthDeg: 238, altitudeDeg: 17 }),
  night: getClearSkySun({ azimuthDeg: 310, altitudeDeg: -10 }),
} as const;

export type SunPresetName = keyof typeof SUN_PRESETS;

type MonthAndDay = Pick<SunStudy, "month" | "day">;

/** Returns noon UTC of that day. */
export function getStudyDate({ month, day }: MonthAndDay): Date {
  return new Date(Date.UTC(STUDY_YEAR, month - 1, day, 12));
}

/** 1 January is day 1. */
export function getDayOfYear(monthAndDay: MonthAndDay): number {
  return Math.ceil(
    (getStudyDate(monthAndDay).getTime() - Date.UTC(STUDY_YEAR, 0)) / MILLISECONDS_PER_DAY,
  );
}

/** The inverse of `getDayOfYear`. */
export function getMonthAndDay(dayOfYear: number): MonthAndDay {
  const date = getStudyDate({ month: 1, day: dayOfYear });
  return { month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Returns the sun at the date, solar time and latitude of `study`, in the plan's axes. */
export function getStudySun(study: SunStudy): SunSettings {
  const date = getStudyDate(study);
  const { solarNoon } = getTimes(date, study.latitudeDeg, 0);
  const time = new Date(solarNoon.getTime() + (study.solarHour - 12) * MILLISECONDS_PER_HOUR);
  const { azimuth, altitude } = getPosition(time, study.latitudeDeg, 0);
  return getClearSkySun({ azimuthDeg: azimuth + study.northAngleDeg, altitudeDeg: altitude });
}
