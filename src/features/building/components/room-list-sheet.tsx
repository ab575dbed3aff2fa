import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { Sheet } from "@/components/sheet";
import { StatusIcon, StatusView } from "@/components/status-view";
import { Touchable } from "@/components/touchable";
import { useDocumentState, useEditor, useLengthFormat } from "@/features/editor/editor-context";
import { MaterialSwatch } from "@/features/materials/components/material-swatch";
import { getWorldBounds } from "@/meshes/element-mesh";
import type { ResolvedRoom } from "@/model/building/room";
import { getRoomSchedule, type ScheduleRow } from "@/model/building/room-schedule";
import { filterByType } from "@/model/elements";
import { formatArea } from "@/model/units";
import { getVisibleElements } from "@/store/document-store";

const SWATCH_SIZE = 36;
const SWATCH_RADIUS = 10;

function RoomRow({ row, onPress }: { row: ScheduleRow; onPress: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { decimalSeparator } = useLengthFormat();
  const { room, area, mergedRoom } = row;
  const ownAreaText =
    area === null ? t("building.room.notEnclosed") : formatArea(area, decimalSeparator);
  const areaText = mergedRoom ? t("building.room.merged", { name: mergedRoom.name }) : ownAreaText;
  return (
    <Touchable label={room.name} aria-valuetext={areaText} onPress={onPress} style={styles.row}>
      {room.floorMaterial ? (
        <MaterialSwatch
          material={room.floorMaterial}
          size={SWATCH_SIZE}
          borderRadius={SWATCH_RADIUS}
        />
      ) : (
        <View style={[styles.swatch, { backgroundColor: colors.controlBackground }]}>
          <Icon name="floor-plan" color={colors.mutedForeground} />
        </View>
      )}
      <AppText variant="row" numberOfLines={1} style={styles.name}>
        {room.name}
      </AppText>
      <AppText variant="body" isMuted numberOfLines={1} style={styles.area}>
        {areaText}
      </AppText>
    </Touchable>
  );
}

/** Lists the rooms of the visible layers. A tap on one selects it and brings it into view. */
export function RoomListSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { context, viewController } = useEditor();
  const { decimalSeparator } = useLengthFormat();
  const { rows, totalArea } = getRoomSchedule(
    filterByType(useDocumentState(getVisibleElements), "room"),
  );

  function showRoom(room: ResolvedRoom) {
    onClose();
    context.selectElements([room.id]);
    viewController.revealBounds(getWorldBounds([room]));
  }

  return (
    <Sheet title={t("building.room.list")} onClose={onClose}>
      {rows.length === 0 ? (
        <StatusView
          picture={<StatusIcon name="floor-plan" />}
          title={t("building.room.emptyTitle")}
          description={t("building.room.emptyDescription")}
        />
      ) : (
        <View testID="room-list">
          {rows.map((row) => (
            <RoomRow key={row.room.id} row={row} onPress={() => showRoom(row.room)} />
          ))}
          <View style={[styles.row, styles.total, { borderColor: colors.separator }]}>
            <AppText variant="sectionTitle" style={styles.name}>
              {t("building.room.total")}
            </AppText>
            <AppText variant="sectionTitle">{formatArea(totalArea, decimalSeparator)}</AppText>
          </View>
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: "row", alignItems: "center", gap: 12 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderRadius: SWATCH_RADIUS,
    alignItems: "center",
    justifyContent: "center",
  },
  name: { flex: 1 },
  area: { maxWidth: "50%" },
  total: { marginTop: 6, borderTopWidth: 1 },
});
