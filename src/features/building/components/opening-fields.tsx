import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip, ChipGroup, type ChipProps } from "@/components/chip";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useEditor, useProjectUnit, useRunCommand } from "@/features/editor/editor-context";
import { getSharedValue, useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { MaterialRow } from "@/features/materials/components/material-row";
import { transformFramePoint } from "@/geometry/frame";
import { flipHinge, flipSwing } from "@/model/building/building-transform";
import { getCornerDistances, restyleOpening, setCornerDistance } from "@/model/building/opening";
import type { ResolvedOpening } from "@/model/building/opening-fit";
import { OPENING_KINDS } from "@/model/schemas/building";
import type { Viewport } from "@/tools/viewport/viewport";

import { DoorStyleField } from "./door-style-field";
import { OpeningStyleFields } from "./opening-style-fields";

/** Names the two corners by where they lie on screen, the left or top one first. */
function getNamedCorners({ frame, width }: ResolvedOpening, viewport: Viewport) {
  const [start, end] = [0, width].map((x) =>
    viewport.toScreenPoint(transformFramePoint(frame, [x, 0])),
  );
  const isHorizontal = Math.abs(end.x - start.x) >= Math.abs(end.y - start.y);
  const names = isHorizontal ? (["left", "right"] as const) : (["top", "bottom"] as const);
  const isStartFirst = isHorizontal ? start.x < end.x : start.y < end.y;
  return names.map((name, index) => ({ name, cornerIndex: isStartFirst ? index : 1 - index }));
}

function CornerDistanceFields({ opening }: { opening: ResolvedOpening }) {
  const { t } = useTranslation();
  const unit = useProjectUnit();
  const updateOpening = useElementUpdate([opening]);
  const corners = getNamedCorners(opening, useEditor().context.getViewport());
  return (
    <Row>
      {corners.map(({ name, cornerIndex }) => (
        <NumberField
          key={cornerIndex}
          label={t(`building.opening.corners.${name}`)}
          value={getCornerDistances(opening)[cornerIndex]}
          unit={unit}
          onCommit={(distance) =>
            updateOpening((item) => setCornerDistance(item, cornerIndex, distance))
          }
        />
      ))}
    </Row>
  );
}

type FlipChipsProps = Pick<ChipProps, "isFloating" | "isLabelHidden"> & {
  openings: readonly ResolvedOpening[];
};

/** The hinge and swing of doors, or the sill of windows. Other selections have no chips. */
export function FlipChips({ openings, ...chipProps }: FlipChipsProps) {
  const { t } = useTranslation();
  const runCommand = useRunCommand();
  const updateOpenings = useElementUpdate(openings);
  const kind = getSharedValue(openings.map((opening) => opening.kind));
  const doorStyle = getSharedValue(openings.map((opening) => opening.doorStyle));
  const isSliding = doorStyle === "sliding";
  const swingLabel = t(isSliding ? "building.opening.flipTrack" : "building.opening.flipSwing");
  return (
    <>
      {kind === "door" && doorStyle !== "double" && (
        <Chip
          label={t(isSliding ? "building.opening.flipSlide" : "building.opening.flipHinge")}
          icon="swap-horizontal"
          onPress={() => runCommand(() => updateOpenings(flipHinge))}
          {...chipProps}
        />
      )}
      {(kind === "door" || kind === "window") && (
        <Chip
          label={kind === "door" ? swingLabel : t("building.opening.flipSill")}
          icon="swap-vertical"
          onPress={() => runCommand(() => updateOpenings(flipSwing))}
          {...chipProps}
        />
      )}
    </>
  );
}

export function OpeningFields({ openings }: { openings: readonly ResolvedOpening[] }) {
  const { t } = useTranslation();
  const updateOpenings = useElementUpdate(openings);
  const sharedKind = getSharedValue(openings.map(({ kind }) => kind));
  return (
    <>
      <OpeningStyleFields
        openingStyles={openings}
        onChange={(changes) => updateOpenings((opening) => restyleOpening(opening, changes))}
      />
      {openings.length === 1 && <CornerDistanceFields opening={openings[0]} />}
      <ChipGroup
        options={OPENING_KINDS.map((value) => ({ value, label: t(`tools.names.${value}`) }))}
        value={sharedKind}
        onChange={(kind) => updateOpenings((opening) => ({ ...opening, kind }))}
      />
      {sharedKind === "door" && (
        <DoorStyleField
          value={getSharedValue(openings.map(({ doorStyle }) => doorStyle))}
          onChange={(doorStyle) => updateOpenings((opening) => ({ ...opening, doorStyle }))}
        />
      )}
      {sharedKind !== null && sharedKind !== "opening" && (
        <Row style={styles.actions}>
          <FlipChips openings={openings} />
        </Row>
      )}
      {sharedKind !== "opening" && (
        <MaterialRow
          materialId={getSharedValue(openings.map(({ materialId }) => materialId))}
          assignMaterial={(materialId) => openings.map((opening) => ({ ...opening, materialId }))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexWrap: "wrap" },
});
