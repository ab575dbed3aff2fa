import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionButton } from "@/components/action-button";
import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { Notice } from "@/components/notice";
import { SelectField } from "@/components/select-field";
import { Sheet } from "@/components/sheet";
import { useDocumentState, useEditor, useRunCommand } from "@/features/editor/editor-context";
import { isFrameParallel } from "@/geometry/frame";
import { GROUND_PLANE } from "@/geometry/plane";
import {
  type DrawingWalls,
  findDrawingWalls,
  MAX_WALL_LAYER_SEGMENT_COUNT,
  rankWallLayers,
} from "@/model/building/drawing-walls";
import { filterByType } from "@/model/elements";
import { memoizeByIdentity } from "@/model/identity-cache";
import type { ResolvedAsset } from "@/model/resolved-elements";
import { getVisibleElements } from "@/store/document-store";

function isLevelDrawing({ content, transform }: ResolvedAsset): boolean {
  return content.kind === "drawing" && isFrameParallel(transform, GROUND_PLANE);
}

const getSourceLayers = memoizeByIdentity((asset: ResolvedAsset) => {
  if (asset.content.kind !== "drawing") return [];
  const { drawing } = asset.content;
  return rankWallLayers(drawing).map((layerIndex) => ({ asset, drawing, layerIndex }));
});

interface RaiseWallsSheetProps {
  sources: ReturnType<typeof getSourceLayers>;
  onClose: () => void;
}

function RaiseWallsSheet({ sources, onClose }: RaiseWallsSheetProps) {
  const { t } = useTranslation();
  const { toolController } = useEditor();
  const runCommand = useRunCommand();
  const [sourceIndex, setSourceIndex] = useState(0);
  const source = sources[sourceIndex];
  const walls = useMemo(
    () => findDrawingWalls(source.asset, source.drawing, source.layerIndex),
    [source],
  );
  const hasSeveralDrawings = sources.some(({ asset }) => asset !== source.asset);
  const options = sources.map(({ asset, drawing, layerIndex }, index) => {
    const { name } = drawing.layers[layerIndex];
    return {
      value: String(index),
      label: hasSeveralDrawings ? `${name} · ${asset.fileName}` : name,
    };
  });
  const wallCount = walls?.strips.length ?? 0;

  function raiseWalls(drawingWalls: DrawingWalls) {
    onClose();
    runCommand(() => {
      toolController.tools.wall.raiseDrawingWalls(drawingWalls);
      toolController.activateTool("window");
    });
  }

  return (
    <Sheet title={t("building.raise.title")} onClose={onClose}>
      <SelectField
        label={t("building.raise.layer")}
        options={options}
        value={String(sourceIndex)}
        onChange={(value) => setSourceIndex(Number(value))}
      />
      {wallCount > 0 ? (
        <AppText variant="body" isMuted>
          {t("building.raise.description", { wallCount })}
        </AppText>
      ) : (
        <Notice
          tone="warning"
          message={
            walls
              ? t("building.raise.noWalls")
              : t("building.raise.tooManyLines", { maxCount: MAX_WALL_LAYER_SEGMENT_COUNT })
          }
        />
      )}
      <ActionButton
        label={t("building.raise.action")}
        isDisabled={wallCount === 0}
        onPress={() => walls && raiseWalls(walls)}
      />
    </Sheet>
  );
}

/** Offers to build the walls of an imported plan, when the project shows one. */
export function RaiseWallsChip() {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const sources = filterByType(useDocumentState(getVisibleElements), "importedAsset")
    .filter(isLevelDrawing)
    .flatMap((asset) => getSourceLayers(asset));
  if (sources.length === 0) return null;
  return (
    <>
      <Chip
        label={t("building.raise.title")}
        icon="auto-fix"
        isFloating
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <RaiseWallsSheet sources={sources} onClose={() => setIsOpen(false)} />}
    </>
  );
}
