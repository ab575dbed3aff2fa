import { transformFramePoint } from "@/geometry/frame";
import { getDeterminant4, transformPoint3 } from "@/geometry/matrix4";
import { GROUND_PLANE } from "@/geometry/plane";
import type { OpeningHost } from "@/model/building/host-faces";
import { fitOpenings, type ResolvedOpening } from "@/model/building/opening-fit";
import { getOpeningSymbol } from "@/model/building/opening-symbol";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { Opening } from "@/model/schemas/building";

import { createPathShape, type Draft, type DraftShape, type LengthShape } from "../draft";
import type { ToolContext } from "../tool";
import type { Viewport } from "../viewport/viewport";

export function isPlanView({ isPerspective, plane }: Viewport): boolean {
  return !isPerspective && plane.kind === "ground";
}

const getHostedOpenings = memoizeByIdentity((host: OpeningHost, openings: readonly Opening[]) =>
  openings.filter(({ hostId }) => hostId === host.id),
);

/** Each runs so that, in plan, its pill lies behind the wall and clear of the finger. */
function getCornerLengths(opening: ResolvedOpening): LengthShape[] {
  const { frame, offset, width, cornerOffsets, swing } = opening;
  const toWorld = (x: number) =>
    transformPoint3(frame, [x, 0, swing === "front" ? 0 : -opening.depth]);
  const isReversed = (swing === "front") === getDeterminant4(frame) > 0;
  return [
    [cornerOffsets[0] - offset, 0],
    [width, cornerOffsets[1] - offset],
  ].map((ends) => {
    const [start, end] = (isReversed ? ends.reverse() : ends).map(toWorld);
    return { kind: "length", start, end };
  });
}

/** Shows `opening` on `host` with its distances from the corners, or in red where it cannot go. */
export function createOpeningDraft(
  context: ToolContext,
  host: OpeningHost,
  opening: Opening,
): Draft {
  const otherOpenings = getHostedOpenings(host, context.getProject().openings).filter(
    ({ id }) => id !== opening.id,
  );
  const { openings, failures } = fitOpenings(host, [...otherOpenings, opening]);
  const fittedOpening = openings.find(({ id }) => id === opening.id);
  const area = { kind: "path", closed: true, isFilled: true } as const;
  if (!fittedOpening) {
    const rings = failures.map(({ worldContour }) => worldContour);
    return { shapes: [{ ...area, rings, tone: "error" }] };
  }
  const { frame, contour } = fittedOpening;
  const ring = contour.map((point) => transformFramePoint(frame, point));
  const outline: DraftShape[] = isPlanView(context.getViewport())
    ? getOpeningSymbol(fittedOpening).map((line) => createPathShape(GROUND_PLANE, line))
    : [{ ...area, rings: [ring], tone: "selection" }];
  return { shapes: [...outline, ...getCornerLengths(fittedOpening)] };
}
