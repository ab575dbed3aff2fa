import { getFrameOrigin } from "@/geometry/frame";
import { createGroundPlane, toWorldPoint } from "@/geometry/plane";
import type { Point3 } from "@/geometry/types";
import { findHostFace, isOpeningHost, type OpeningHost } from "@/model/building/host-faces";
import {
  createOpening,
  DEFAULT_DOOR_WIDTHS,
  DEFAULT_OPENING_STYLES,
  fitDoorStyle,
  type OpeningStyle,
} from "@/model/building/opening";
import { getOpeningFootprint, isResolvedOpening } from "@/model/building/opening-fit";
import { addElements, replaceElements } from "@/model/edits/element-edits";
import { assertLayerEditable, getLayer } from "@/model/layers";
import type { Opening } from "@/model/schemas/building";

import { createAreaShape } from "../draft";
import { findAreaHits, findElementsAt, findSegmentHits, findSurfaceHits } from "../hit-testing";
import { snapLength } from "../point-input";
import {
  type PointerInput,
  Tool,
  type ToolContext,
  type TouchHandler,
  type TouchStep,
} from "../tool";
import { createOpeningDraft, isPlanView } from "./opening-draft";
import { createRefusalStep } from "./plan-input";

interface HostHit {
  readonly host: OpeningHost;
  readonly point: Point3;
}

/** In plan, a finger that slides off `previousHost` keeps it, and so can choose a door's side. */
function findHostHit(
  context: ToolContext,
  input: PointerInput,
  previousHost: OpeningHost | undefined,
): HostHit | undefined {
  const viewport = context.getViewport();
  if (isPlanView(viewport)) {
    const hits = [...findSegmentHits(context, input), ...findAreaHits(context, input.point)];
    const host = hits.map(({ element }) => element).find(isOpeningHost) ?? previousHost;
    return host && { host, point: toWorldPoint(viewport.plane, input.point) };
  }
  const hit = findSurfaceHits(context, input).find(
    ({ element }) => isOpeningHost(element) || element.elementType === "opening",
  );
  return hit && isOpeningHost(hit.element) ? { host: hit.element, point: hit.point } : undefined;
}

/** Places a door, a window or a plain opening on the side of a wall or solid under the finger. */
export class OpeningTool extends Tool<OpeningStyle> {
  constructor(context: ToolContext, kind: Opening["kind"]) {
    super(context, DEFAULT_OPENING_STYLES[kind]);
  }

  beginTouch(): TouchHandler {
    const { context } = this;
    const identity = context.createIdentity();
    let hit: HostHit | undefined;
    return (input) => {
      const conversion = this.previewConversion(input);
      if (conversion) return conversion;
      hit = findHostHit(context, input, hit?.host);
      if (!hit || !findHostFace(hit.host, hit.point)) return createRefusalStep("no-wall-here");
      const { host, point } = hit;
      const opening = createOpening(identity, host, point, this.state, (distance) =>
        snapLength(context, distance),
      );
      return {
        draft: createOpeningDraft(context, host, opening),
        commit: () => {
          assertLayerEditable(getLayer(context.getProject(), host.layerId));
          context.applyEdit("opening", (project) => addElements(project, [opening]));
          context.selectElements([opening.id]);
        },
      };
    };
  }

  override activate(): void {
    this.context.selectElements([]);
  }

  setStyle(changes: Partial<OpeningStyle>): void {
    this.store.setState(changes);
  }

  /** The width follows the style, unless the user has typed one. */
  setDoorStyle(doorStyle: Opening["doorStyle"]): void {
    const { width } = this.state;
    const isDefaultWidth = width === DEFAULT_DOOR_WIDTHS[this.state.doorStyle];
    this.setStyle({ doorStyle, width: isDefaultWidth ? DEFAULT_DOOR_WIDTHS[doorStyle] : width });
  }

  /** A door or window fills a plain opening under the finger, and keeps its width and position. */
  private previewConversion(input: PointerInput): TouchStep | null {
    const { context } = this;
    const target = findElementsAt(context, input)
      .filter(isResolvedOpening)
      .find(({ kind }) => kind === "opening");
    if (!target || this.state.kind === "opening") return null;
    const isDoorway = target.sill === 0 && target.shape === "rectangular";
    const { kind, doorStyle, sill, height } = this.state;
    const opening = {
      ...target,
      kind,
      doorStyle: fitDoorStyle(doorStyle, target.width),
      ...(isDoorway && kind === "window" && { sill, height }),
    };
    const level = createGroundPlane(getFrameOrigin(target.frame)[2]);
    return {
      draft: {
        shapes: [createAreaShape(level, { boundary: getOpeningFootprint(target), holes: [] })],
      },
      commit: () => {
        context.applyEdit("opening", (project) => replaceElements(project, [opening]));
        context.selectElements([opening.id]);
      },
    };
  }
}
