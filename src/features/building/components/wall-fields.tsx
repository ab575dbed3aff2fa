import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import {
  useDocumentState,
  useEditor,
  useProjectUnit,
  useRunCommand,
} from "@/features/editor/editor-context";
import { getSharedValue } from "@/features/inspector/hooks/use-element-update";
import { MaterialRow } from "@/features/materials/components/material-row";
import { isPointInPolygon } from "@/geometry/polygon";
import { getWallLength, WALL_SIDES, type WallSide } from "@/model/building/wall";
import type { ResolvedWall } from "@/model/building/wall-seams";
import { reshapeWalls, setWallLength } from "@/model/edits/wall-edits";
import { applyMaterialToRegion, findFacingRegion } from "@/model/edits/wall-splitting";
import type { Wall } from "@/model/schemas/building";
import { assertPositiveLength } from "@/model/validation";
import { divideWall, selectJoinedWalls } from "@/tools/building/wall-commands";

import { WallStyleFields } from "./wall-style-fields";

function SideMaterialField({ walls, side }: { walls: readonly ResolvedWall[]; side: WallSide }) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const runCommand = useRunCommand();
  const project = useDocumentState((state) => state.project);
  const fieldName = `${side}MaterialId` as const;
  const [wall] = walls;
  const { level } = wall;
  const region = useMemo(
    () => (walls.length === 1 ? findFacingRegion(project, walls[0], side) : null),
    [project, walls, side],
  );
  const room = project.rooms.find(
    (candidate) =>
      region && candidate.level === level && isPointInPolygon(candidate.position, region),
  );

  function applyToRoom() {
    if (!region) return;
    context.applyEdit("material", (current) =>
      applyMaterialToRegion(current, { region, level }, wall[fieldName], context.createId),
    );
  }

  return (
    <View style={styles.side}>
      <MaterialRow
        label={t(`building.wall.sides.${side}`)}
        materialId={getSharedValue(walls.map((item) => item[fieldName]))}
        assignMaterial={(materialId) => walls.map((item) => ({ ...item, [fieldName]: materialId }))}
      />
      {region && (
        <Row>
          <AppText variant="caption" isMuted numberOfLines={1} style={styles.roomName}>
            {room
              ? t("building.wall.facesRoom", { name: room.name })
              : t("building.wall.facesSpace")}
          </AppText>
          <Chip
            label={t("building.wall.applyToRoom")}
            icon="format-paint"
            onPress={() => runCommand(applyToRoom)}
          />
        </Row>
      )}
    </View>
  );
}

export function WallFields({ walls }: { walls: readonly ResolvedWall[] }) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const runCommand = useRunCommand();
  const unit = useProjectUnit();
  const singleWall = walls.length === 1 ? walls[0] : null;

  const updateWalls = (changeWall: (wall: Wall) => Wall) =>
    context.applyEdit("properties", (project) => reshapeWalls(project, walls.map(changeWall)));
  const flipWalls = () =>
    updateWalls((wall) => ({ ...wall, innerSide: wall.innerSide === "left" ? "right" : "left" }));

  function changeLength(length: number) {
    assertPositiveLength(length);
    context.applyEdit("reshape", (project) => setWallLength(project, walls[0], length, "end"));
  }

  return (
    <>
      <WallStyleFields
        wallStyles={walls}
        onChange={(changes) => updateWalls((wall) => ({ ...wall, ...changes }))}
        lengthField={
          singleWall && (
            <NumberField
              label={t("tools.actions.length")}
              value={getWallLength(singleWall)}
              unit={unit}
              onCommit={changeLength}
            />
          )
        }
      />
      {WALL_SIDES.map((side) => (
        <SideMaterialField key={side} walls={walls} side={side} />
      ))}
      <Row style={styles.actions}>
        <Chip label={t("building.wall.flip")} onPress={() => runCommand(flipWalls)} />
        {singleWall && (
          <Chip
            label={t("building.wall.split")}
            onPress={() => runCommand(() => divideWall(context, singleWall))}
          />
        )}
        <Chip
          label={t("building.wall.selectJoined")}
          onPress={() => selectJoinedWalls(context, walls)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  side: { gap: 8 },
  roomName: { flex: 1, paddingLeft: 12 },
  actions: { flexWrap: "wrap" },
});
