import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { NumberChip } from "@/components/number-field";
import { DeleteChip, InspectorChip } from "@/features/editor/components/option-bar/selection-chips";
import { SettingsChip } from "@/features/editor/components/option-bar/settings-chip";
import { ToolPrompt } from "@/features/editor/components/option-bar/tool-prompt";
import {
  useDocumentState,
  useLengthFormat,
  useProjectUnit,
} from "@/features/editor/editor-context";
import { useElementUpdate } from "@/features/inspector/hooks/use-element-update";
import {
  getCornerDistances,
  getNearerCornerIndex,
  setCornerDistance,
} from "@/model/building/opening";
import type { ResolvedOpening } from "@/model/building/opening-fit";
import { filterByType } from "@/model/elements";
import { formatFieldLength } from "@/model/units";
import { getSelectedElements } from "@/store/document-store";
import type { OpeningTool } from "@/tools/building/opening-tool";

import { DoorStyleField } from "./door-style-field";
import { FlipChips } from "./opening-fields";
import { OpeningStyleFields } from "./opening-style-fields";

function PlacedOpeningOptions({ opening }: { opening: ResolvedOpening }) {
  const { t } = useTranslation();
  const updateOpening = useElementUpdate([opening]);
  const cornerIndex = getNearerCornerIndex(opening);
  return (
    <>
      <NumberChip
        label={t("building.opening.fromCorner")}
        isFloating
        value={getCornerDistances(opening)[cornerIndex]}
        unit={useProjectUnit()}
        onCommit={(distance) =>
          updateOpening((item) => setCornerDistance(item, cornerIndex, distance))
        }
      />
      <FlipChips openings={[opening]} isFloating />
      {opening.kind === "door" && (
        <SettingsChip
          title={t("tools.names.door")}
          label={t("building.opening.doorStyle")}
          icon="door-sliding"
          isLabelHidden
        >
          <DoorStyleField
            value={opening.doorStyle}
            onChange={(doorStyle) => updateOpening((item) => ({ ...item, doorStyle }))}
          />
        </SettingsChip>
      )}
      <DeleteChip />
      <InspectorChip />
    </>
  );
}

/** Offers the size of the next opening, and then the position of the one just placed. */
export function OpeningOptions({ tool }: { tool: OpeningTool }) {
  const { t } = useTranslation();
  const style = useStore(tool.store);
  const format = useLengthFormat();
  const [opening] = filterByType(useDocumentState(getSelectedElements), "opening");
  if (opening) return <PlacedOpeningOptions key={opening.id} opening={opening} />;
  const isDoor = style.kind === "door";
  const sizeText = [style.width, style.height].map((size) => formatFieldLength(size, format));
  return (
    <>
      <ToolPrompt step="wallSide" />
      <SettingsChip
        title={t(`tools.names.${style.kind}`)}
        label={t(isDoor ? `building.opening.doorStyles.${style.doorStyle}` : "tools.actions.size")}
        value={sizeText.join(" × ")}
      >
        {isDoor && (
          <DoorStyleField
            value={style.doorStyle}
            onChange={(doorStyle) => tool.setDoorStyle(doorStyle)}
          />
        )}
        <OpeningStyleFields
          openingStyles={[style]}
          onChange={(changes) => tool.setStyle(changes)}
        />
      </SettingsChip>
    </>
  );
}
