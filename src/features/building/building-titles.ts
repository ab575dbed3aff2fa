import type { TFunction } from "i18next";

import {
  getMoldingLength,
  type MoldingStyle,
  type ResolvedMolding,
} from "@/model/building/molding";
import { getRoomArea, type ResolvedRoom } from "@/model/building/room";
import { formatArea, formatDimensionWithUnit, type LengthFormat } from "@/model/units";

export function getProfileName({ profile }: MoldingStyle, t: TFunction): string {
  return typeof profile === "string"
    ? t(`catalog.moldingProfiles.${profile}`)
    : t("building.molding.ownProfile");
}

export function getMoldingTitle(
  molding: ResolvedMolding,
  format: LengthFormat,
  t: TFunction,
): string {
  const lengthText = formatDimensionWithUnit(getMoldingLength(molding), format);
  return `${getProfileName(molding, t)} · ${lengthText}`;
}

export function getRoomTitle(room: ResolvedRoom, format: LengthFormat, t: TFunction): string {
  const area = getRoomArea(room);
  const areaText =
    area === null ? t("building.room.notEnclosed") : formatArea(area, format.decimalSeparator);
  return `${t("tools.names.room")} · ${areaText}`;
}
