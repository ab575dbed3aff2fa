import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup } from "@/components/chip";
import { FieldGroup } from "@/components/field";
import { ListItem } from "@/components/list-item";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import {
  useDocumentState,
  useEditor,
  useProjectUnit,
  useViewState,
} from "@/features/editor/editor-context";
import { arePlanesCoincident, GROUND_PLANE } from "@/geometry/plane";
import type { Plane } from "@/geometry/types";
import {
  createSidePlane,
  ELEVATION_SIDES,
  findContentPlanes,
  getElevationSide,
  getPlanePosition,
  setPlanePosition,
} from "@/model/elevation-planes";
import { getVisibleElements } from "@/store/document-store";
import { getWorkingPlane, type ViewMode } from "@/store/view-store";

import { usePlaneName } from "../hooks/use-plane-name";

const MAX_LISTED_PLANE_COUNT = 12;

const PLANE_KINDS: Record<ViewMode, readonly Plane["kind"][]> = {
  top: ["ground"],
  elevation: ["elevation"],
  perspective: ["ground", "elevation"],
};

function ContentPlaneChips({ viewMode, plane }: { viewMode: ViewMode; plane: Plane }) {
  const { t } = useTranslation();
  const { viewController } = useEditor();
  const getPlaneName = usePlaneName();
  const elements = useDocumentState(getVisibleElements);
  const planes = PLANE_KINDS[viewMode].flatMap((kind) =>
    findContentPlanes(elements, kind, MAX_LISTED_PLANE_COUNT),
  );
  if (planes.length === 0) return null;
  return (
    <FieldGroup label={t("planes.withContent")}>
      <ChipGroup
        options={planes.map((contentPlane, index) => ({
          value: index,
          label: getPlaneName(contentPlane),
        }))}
        value={planes.findIndex((contentPlane) => arePlanesCoincident(contentPlane, plane))}
        onChange={(index) => viewController.setWorkingPlane(planes[index])}
      />
    </FieldGroup>
  );
}

export function WorkingPlaneForm({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { viewController, toolController } = useEditor();
  const unit = useProjectUnit();
  const viewMode = useViewState((state) => state.viewMode);
  const plane = useViewState(getWorkingPlane);

  function closeAfter(action: () => void) {
    onClose();
    action();
  }

  function pickLineInPlan() {
    viewController.setViewMode("top");
    toolController.activateTool("linePlane");
  }

  return (
    <>
      {viewMode === "elevation" && (
        <ChipGroup
          options={ELEVATION_SIDES.map((value) => ({ value, label: t(`planes.sides.${value}`) }))}
          value={getElevationSide(plane)}
          onChange={(side) =>
            viewController.setWorkingPlane(createSidePlane(side, viewController.getModelBounds()))
          }
        />
      )}
      <Row>
        <NumberField
          label={t(plane.kind === "ground" ? "planes.level" : "planes.offset")}
          value={getPlanePosition(plane)}
          unit={unit}
          onCommit={(position) => viewController.setWorkingPlane(setPlanePosition(plane, position))}
        />
      </Row>
      <ContentPlaneChips viewMode={viewMode} plane={plane} />
      {viewMode === "perspective" ? (
        <View>
          <ListItem
            label={t("planes.ground")}
            icon="grid"
            onPress={() => closeAfter(() => viewController.setWorkingPlane(GROUND_PLANE))}
          />
          <ListItem
            label={t("planes.onFace")}
            icon="gesture-tap"
            onPress={() => closeAfter(() => toolController.activateTool("facePlane"))}
          />
          <ListItem
            label={t("planes.facingCamera")}
            icon="camera-outline"
            onPress={() => closeAfter(() => viewController.faceCamera())}
          />
        </View>
      ) : (
        <ListItem
          label={t("planes.alongLine")}
          icon="gesture-tap"
          onPress={() => closeAfter(pickLineInPlan)}
        />
      )}
    </>
  );
}
