import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Chip } from "@/components/chip";
import { InspectorChip } from "@/features/editor/components/option-bar/selection-chips";
import { ToolPrompt } from "@/features/editor/components/option-bar/tool-prompt";
import { useDocumentState } from "@/features/editor/editor-context";
import { filterByType } from "@/model/elements";
import { getSelectedElements } from "@/store/document-store";

import { RoomPartChips } from "./room-fields";
import { RoomListSheet } from "./room-list-sheet";
import { useRoomNaming } from "../hooks/use-room-naming";

export function RoomOptions() {
  const { t } = useTranslation();
  const rooms = filterByType(useDocumentState(getSelectedElements), "room");
  const [isListOpen, setIsListOpen] = useState(false);
  const hasSelection = rooms.length > 0;
  useRoomNaming();
  return (
    <>
      {hasSelection ? <RoomPartChips rooms={rooms} isFloating /> : <ToolPrompt step="room" />}
      <Chip
        label={t("building.room.list")}
        icon="format-list-bulleted"
        isFloating
        onPress={() => setIsListOpen(true)}
      />
      {hasSelection && <InspectorChip />}
      {isListOpen && <RoomListSheet onClose={() => setIsListOpen(false)} />}
    </>
  );
}
