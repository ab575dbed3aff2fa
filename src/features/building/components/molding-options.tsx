import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { AppText } from "@/components/app-text";
import { PathOptions } from "@/features/editor/components/option-bar/drawing-options";
import { InspectorChip } from "@/features/editor/components/option-bar/selection-chips";
import { SettingsChip } from "@/features/editor/components/option-bar/settings-chip";
import { ToolPrompt } from "@/features/editor/components/option-bar/tool-prompt";
import { useDocumentState, useEditor, useHasSelection } from "@/features/editor/editor-context";
import { getBounds } from "@/geometry/bounds";
import { roundCoordinate } from "@/geometry/tolerances";
import { getMoldingContour } from "@/model/building/molding";

import { getProfileName } from "../building-titles";
import { MoldingStyleFields, ProfilePicture } from "./molding-style-fields";
import { useRoomNaming } from "../hooks/use-room-naming";

function ProfileChip() {
  const { t } = useTranslation();
  const tool = useEditor().toolController.tools.molding;
  const style = useStore(tool.store);
  const defaultHeight = useDocumentState((state) => state.project.defaultHeight);
  return (
    <SettingsChip
      title={getProfileName(style, t)}
      label={t("building.molding.profile")}
      value={getProfileName(style, t)}
      accessory={<ProfilePicture profile={style.profile} size={18} />}
    >
      <MoldingStyleFields
        moldingStyles={[style]}
        ceilingElevation={roundCoordinate(defaultHeight - getBounds(getMoldingContour(style)).maxY)}
        onChange={(changes) => tool.setStyle(changes)}
      />
      <AppText variant="caption" isMuted>
        {t("building.molding.ownProfileHint")}
      </AppText>
    </SettingsChip>
  );
}

export function MoldingOptions() {
  const hasSelection = useHasSelection();
  useRoomNaming();
  return (
    <>
      <ToolPrompt step="room" />
      <ProfileChip />
      {hasSelection && <InspectorChip />}
    </>
  );
}

export function MoldingPathOptions() {
  return (
    <PathOptions tool={useEditor().toolController.tools.moldingPath}>
      <ProfileChip />
    </PathOptions>
  );
}
