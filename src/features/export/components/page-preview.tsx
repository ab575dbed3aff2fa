import { memo, useCallback, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { ClipPath, Defs, G, Rect } from "react-native-svg";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { IconButton } from "@/components/icon-button";
import { Row } from "@/components/row";
import { SHADOWS } from "@/constants/layout";
import { ProgressCard } from "@/features/canvas-2d/components/drawing-progress";
import { PictureContent } from "@/features/canvas-2d/components/picture-content";
import { usePausableTask } from "@/features/editor/hooks/use-pausable-task";
import type { ExportSource } from "@/formats/export-source";
import type { PageLayout } from "@/formats/pdf/page-layout";
import { paintPage } from "@/formats/pdf/paint-page";
import { type Page, PAPER_PALETTE } from "@/formats/pdf/paper";
import { getBoundsSize } from "@/geometry/bounds";
import { clampNumber } from "@/geometry/scalar";
import type { Size } from "@/geometry/types";
import { describeError } from "@/i18n/describe-error";

import type { PageLayoutState } from "../hooks/use-page-layout";

const MIN_HEIGHT = 180;
const MAX_HEIGHT = 290;
/** The status bar, the title, the page setup and the Share button. */
const SURROUNDING_HEIGHT = 460;

const PageImage = memo(function PageImage({ page, maxSize }: { page: Page; maxSize: Size }) {
  const { t } = useTranslation();
  const clipId = useId();
  const { size, drawingArea } = page;
  const zoom = Math.min(maxSize.width / size.width, maxSize.height / size.height);
  const [clipWidth, clipHeight] = getBoundsSize(drawingArea);
  return (
    <View
      accessible
      role="img"
      aria-label={t("exporting.preview", { title: page.title })}
      style={styles.paper}
    >
      <Svg
        width={size.width * zoom}
        height={size.height * zoom}
        viewBox={`0 0 ${size.width} ${size.height}`}
      >
        <Defs>
          <ClipPath id={clipId}>
            <Rect x={drawingArea.minX} y={drawingArea.minY} width={clipWidth} height={clipHeight} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <PictureContent picture={page.drawing} />
        </G>
        <PictureContent picture={page.frame} />
      </Svg>
    </View>
  );
});

function PreviewMessage({ text }: { text: string }) {
  return (
    <AppText variant="description" style={styles.message}>
      {text}
    </AppText>
  );
}

interface PagerProps {
  source: ExportSource;
  layout: PageLayout;
  /** The progress of the layout that will replace `layout`. */
  layoutFraction?: number;
}

function Pager({ source, layout, layoutFraction }: PagerProps) {
  const { t } = useTranslation();
  const [requestedIndex, setRequestedIndex] = useState(0);
  const [maxSize, setMaxSize] = useState<Size | null>(null);
  const total = layout.contents.length;
  const pageIndex = Math.min(requestedIndex, total - 1);
  const { title } = layout.contents[pageIndex];
  const painting = usePausableTask(
    useCallback(() => paintPage(source, layout, pageIndex, "preview"), [source, layout, pageIndex]),
  );
  const { result: page, error, fraction = layoutFraction } = painting;
  const renderStepButton = (direction: "previous" | "next", targetIndex: number) =>
    total > 1 && (
      <IconButton
        label={t(`exporting.${direction}Page`)}
        icon={direction === "next" ? "chevron-right" : "chevron-left"}
        variant="plain"
        isDisabled={targetIndex < 0 || targetIndex >= total}
        onPress={() => setRequestedIndex(targetIndex)}
      />
    );
  return (
    <>
      <View style={styles.pageArea} onLayout={(event) => setMaxSize(event.nativeEvent.layout)}>
        {page && maxSize && (
          <View style={fraction !== undefined && styles.outdatedPage}>
            <PageImage page={page} maxSize={maxSize} />
          </View>
        )}
        {fraction !== undefined && <ProgressCard fraction={fraction} />}
        {error !== undefined && <PreviewMessage text={describeError(error, t)} />}
      </View>
      <Row style={styles.captionRow}>
        {renderStepButton("previous", pageIndex - 1)}
        <AppText variant="chip" numberOfLines={1} style={styles.caption}>
          {total > 1 ? t("exporting.pageNumber", { title, number: pageIndex + 1, total }) : title}
        </AppText>
        {renderStepButton("next", pageIndex + 1)}
      </Row>
    </>
  );
}

/** Shows the pages as the PDF will have them, one at a time. */
export function PagePreview({
  source,
  layout,
  error,
  fraction,
}: PageLayoutState & { source: ExportSource }) {
  const { t } = useTranslation();
  const colors = useColors();
  const height = clampNumber(
    useWindowDimensions().height - SURROUNDING_HEIGHT,
    MIN_HEIGHT,
    MAX_HEIGHT,
  );

  function renderContent() {
    if (layout?.contents.length)
      return <Pager source={source} layout={layout} layoutFraction={fraction} />;
    if (!layout && !error) return <ProgressCard fraction={fraction} />;
    return <PreviewMessage text={error ? describeError(error, t) : t("exporting.noPages")} />;
  }

  return (
    <View style={[styles.container, { height, backgroundColor: colors.controlBackground }]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: 18, justifyContent: "center" },
  pageArea: {
    flex: 1,
    marginTop: 14,
    marginHorizontal: 14,
    alignItems: "center",
    justifyContent: "center",
  },
  paper: { backgroundColor: PAPER_PALETTE.paper, boxShadow: SHADOWS.floating },
  outdatedPage: { opacity: 0.35 },
  captionRow: { height: 40, paddingHorizontal: 4 },
  caption: { flex: 1, textAlign: "center" },
  message: { paddingHorizontal: 32, textAlign: "center" },
});
