import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { CommittingTextField } from "@/components/text-field";
import { useDocumentState, useEditor, useLengthFormat } from "@/features/editor/editor-context";
import { getSharedValue, useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import { MaterialRow } from "@/features/materials/components/material-row";
import { getPerimeter } from "@/geometry/polygon";
import {
  DEFAULT_CEILING_MATERIAL_ID,
  DEFAULT_FLOOR_MATERIAL_ID,
  getUnusedRoomName,
  type ResolvedRoom,
} from "@/model/building/room";
import { includeUsedMaterials } from "@/model/building/used-materials";
import { replaceElements } from "@/model/edits/element-edits";
import { MAX_NAME_LENGTH } from "@/model/limits";
import type { Room } from "@/model/schemas/building";
import { formatLengthWithUnit } from "@/model/units";
import { parseName } from "@/model/validation";

const COMMON_NAMES = [
  "living",
  "bedroom",
  "kitchen",
  "bathroom",
  "hall",
  "dining",
  "study",
] as const;
const SURFACES = ["floor", "ceiling"] as const;

/** Each chip adds its part to `rooms` in one tap, and removes it in another. */
export function RoomPartChips({
  rooms,
  isFloating,
}: {
  rooms: readonly Room[];
  isFloating?: boolean;
}) {
  const { t } = useTranslation();
  const { context } = useEditor();
  const hasFloor = rooms.every((room) => room.floorMaterialId !== null);
  const hasCeiling = rooms.every((room) => room.ceilingMaterialId !== null);
  const hasDimensions = rooms.every((room) => room.hasDimensions);

  function updateRooms(getChanges: (room: Room) => Partial<Room>) {
    const changedRooms = rooms.map((room) => ({ ...room, ...getChanges(room) }));
    context.applyEdit("properties", (project) =>
      replaceElements(includeUsedMaterials(project, changedRooms), changedRooms),
    );
  }

  const toggleFloor = () =>
    updateRooms(({ floorMaterialId }) => ({
      floorMaterialId: hasFloor ? null : (floorMaterialId ?? DEFAULT_FLOOR_MATERIAL_ID),
    }));
  const toggleCeiling = () =>
    updateRooms(({ ceilingMaterialId }) => ({
      ceilingMaterialId: hasCeiling ? null : (ceilingMaterialId ?? DEFAULT_CEILING_MATERIAL_ID),
    }));
  return (
    <>
      <Chip
        label={t("building.room.floor")}
        isFloating={isFloating}
        isSelected={hasFloor}
        onPress={toggleFloor}
      />
      <Chip
        label={t("building.room.ceiling")}
        isFloating={isFloating}
        isSelected={hasCeiling}
        onPress={toggleCeiling}
      />
      <Chip
        label={t("building.room.dimensions")}
        isFloating={isFloating}
        isSelected={hasDimensions}
        onPress={() => updateRooms(() => ({ hasDimensions: !hasDimensions }))}
      />
    </>
  );
}

function NameFields({ room }: { room: ResolvedRoom }) {
  const { t } = useTranslation();
  const format = useLengthFormat();
  const otherRooms = useDocumentState(({ project }) => project.rooms).filter(
    ({ id }) => id !== room.id,
  );
  const updateRoom = useElementUpdate([room]);
  const renameRoom = (name: string) => updateRoom((item) => ({ ...item, name: parseName(name) }));
  const suggestedNames = COMMON_NAMES.map((key) =>
    getUnusedRoomName(t(`building.room.commonNames.${key}`), otherRooms),
  );
  return (
    <>
      <CommittingTextField
        label={t("common.name")}
        value={room.name}
        maxLength={MAX_NAME_LENGTH}
        onCommit={renameRoom}
      />
      <ChipScroller>
        {suggestedNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === room.name}
            onPress={() => renameRoom(name)}
          />
        ))}
      </ChipScroller>
      <AppText variant="caption" isMuted>
        {room.region
          ? t("building.room.measurements", {
              perimeter: formatLengthWithUnit(getPerimeter(room.region.boundary), format),
              height: formatLengthWithUnit(room.ceilingHeight, format),
            })
          : t("building.room.notEnclosedHint")}
      </AppText>
    </>
  );
}

export function RoomFields({ rooms }: { rooms: readonly ResolvedRoom[] }) {
  const { t } = useTranslation();
  const updateRooms = useElementUpdate(rooms);
  const presentSurfaces = SURFACES.filter((surface) =>
    rooms.every((room) => room[`${surface}MaterialId`] !== null),
  );
  return (
    <>
      {rooms.length === 1 && <NameFields room={rooms[0]} />}
      <Row style={styles.parts}>
        <RoomPartChips rooms={rooms} />
      </Row>
      {presentSurfaces.map((surface) => (
        <MaterialRow
          key={surface}
          label={t(`building.room.materials.${surface}`)}
          materialId={getSharedValue(rooms.map((room) => room[`${surface}MaterialId`]))}
          assignMaterial={(id) => rooms.map((room) => ({ ...room, [`${surface}MaterialId`]: id }))}
        />
      ))}
      {presentSurfaces.includes("floor") && (
        <Row>
          <NumberField
            label={t("building.room.floorRotation")}
            prefix={t("building.room.floorRotation")}
            value={getSharedValue(rooms.map(({ floorRotation }) => floorRotation))}
            unit="degrees"
            onCommit={(floorRotation) => updateRooms((room) => ({ ...room, floorRotation }))}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  parts: { flexWrap: "wrap" },
});
