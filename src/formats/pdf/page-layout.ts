import type { ElementDrawing } from "@/display-list/types";
import {
  EMPTY_BOUNDS,
  expandBounds,
  getBoundsSize,
  isBoundsEmpty,
  mergeBounds,
} from "@/geometry/bounds";
import type { Bounds } from "@/geometry/types";
import { METERS_PER_UNIT } from "@/model/units";

import { buildPlaneDrawings } from "../drawing-planes";
import { findLargestScale } from "../drawing-scales";
import type { ExportSource } from "../export-source";
import { mapTasks, type PausableTask, scaleProgress } from "../time-slices";
import { splitDrawing } from "./drawing-parts";
import { layOutFrame } from "./page-frame";
import { listPageViews, type PageView } from "./page-views";
import { getPaperSize, type Orientation, type PaperName } from "./paper";
import { getPrintedBounds } from "./printed-bounds";

/** In millimetres. It holds the text of the outermost dimensions. */
const DRAWING_PADDING = 6;

/** What the user chooses. Null leaves a choice to `layOutPages`. */
export interface PageSetup {
  readonly paperName: PaperName;
  readonly orientation: Orientation | null;
  readonly scale: number | null;
  readonly viewIds: readonly string[] | null;
}

export const DEFAULT_PAGE_SETUP: PageSetup = {
  paperName: "A3",
  orientation: null,
  scale: null,
  viewIds: null,
};

export interface PageContent extends PageView {
  readonly drawings: readonly ElementDrawing[];
  readonly bounds: Bounds;
}

export interface PageLayout {
  readonly paperName: PaperName;
  readonly orientation: Orientation;
  readonly scale: number;
  /** The largest standard scale at which every page fits, or else the smallest. */
  readonly bestScale: number;
  readonly doesFit: boolean;
  /** One per page. A chosen view that shows nothing has none. */
  readonly contents: readonly PageContent[];
}

/** A view belongs to one source, so a change of paper or scale reuses its drawings. */
const contentsByView = new WeakMap<PageView, PageContent>();

function* getPageContent(view: PageView, { elements }: ExportSource): PausableTask<PageContent> {
  const cachedContent = contentsByView.get(view);
  if (cachedContent) return cachedContent;
  const wholeDrawings = yield* scaleProgress(buildPlaneDrawings(view.plane, elements), 0, 0.8);
  const drawings = wholeDrawings.filter((drawing) => !drawing.isHidden).flatMap(splitDrawing);
  let bounds = EMPTY_BOUNDS;
  for (let index = 0; index < drawings.length; index++) {
    bounds = mergeBounds(bounds, getPrintedBounds(drawings[index]));
    yield 0.8 + (0.2 * index) / drawings.length;
  }
  const content = { ...view, drawings, bounds };
  contentsByView.set(view, content);
  return content;
}

export function getChosenViews(source: ExportSource, { viewIds }: PageSetup): PageView[] {
  return listPageViews(source).filter((view) => viewIds?.includes(view.id) ?? view.isDefault);
}

function fitContents(
  contents: readonly PageContent[],
  setup: PageSetup,
  orientation: Orientation,
): PageLayout {
  const { paperName } = setup;
  const { drawingArea } = layOutFrame(getPaperSize(paperName, orientation));
  const areaSize = getBoundsSize(expandBounds(drawingArea, -DRAWING_PADDING));
  const doesFitAt = (scale: number) =>
    contents.every(({ bounds }) =>
      getBoundsSize(bounds).every(
        (size, axis) => size / scale <= areaSize[axis] * METERS_PER_UNIT.mm,
      ),
    );
  const bestScale = findLargestScale(doesFitAt);
  const scale = setup.scale ?? bestScale;
  return { paperName, orientation, scale, bestScale, doesFit: doesFitAt(scale), contents };
}

/** Settles the open choices of `setup`. Paper is landscape unless portrait fits better. */
export function* layOutPages(source: ExportSource, setup: PageSetup): PausableTask<PageLayout> {
  const allContents = yield* mapTasks(getChosenViews(source, setup), (view) =>
    getPageContent(view, source),
  );
  const contents = allContents.filter((content) => !isBoundsEmpty(content.bounds));
  if (setup.orientation) return fitContents(contents, setup, setup.orientation);
  const landscape = fitContents(contents, setup, "landscape");
  const portrait = fitContents(contents, setup, "portrait");
  const isPortraitBetter =
    portrait.doesFit && (!landscape.doesFit || portrait.scale < landscape.scale);
  return isPortraitBetter ? portrait : landscape;
}
