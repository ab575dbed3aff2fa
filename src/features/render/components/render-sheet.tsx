import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/app-text";
import { ChipGroup } from "@/components/chip";
import { Sheet, type SheetProps } from "@/components/sheet";
import { useEditor } from "@/features/editor/editor-context";
import { RENDER_PANELS } from "@/store/render-store";

import { LightsPanel } from "./lights-panel";
import { SectionPanel } from "./section-panel";
import { SunPanel } from "./sun-panel";
import { ViewsPanel } from "./views-panel";
import { useRenderState } from "../hooks/use-render-state";

/** In a window below this height, the whole Sun panel would leave too little of the picture. */
const SHORT_WINDOW_HEIGHT = 700;
const SHORT_WINDOW_SHEET_HEIGHT = 232;

/** A tap on the open panel's tab folds the panel away. Only Android's back button closes the sheet. */
export function RenderSheet(sheetProps: Pick<SheetProps, "onClose" | "onCoverageChange">) {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  const panel = useRenderState((state) => state.panel);
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  return (
    <Sheet
      backdrop="none"
      isDismissible={false}
      isContentDraggable={false}
      collapsedHeight={isWindowShort && panel === "sun" ? SHORT_WINDOW_SHEET_HEIGHT : undefined}
      {...sheetProps}
    >
      <ChipGroup
        options={RENDER_PANELS.map((value) => ({ value, label: t(`render.panels.${value}`) }))}
        value={panel}
        onChange={(value) => renderStore.setState({ panel: value === panel ? null : value })}
      />
      {panel === "sun" && <SunPanel />}
      {panel === "lights" && <LightsPanel />}
      {panel === "views" && <ViewsPanel />}
      {panel === "section" && <SectionPanel />}
      {panel === null && (
        <AppText variant="caption" isMuted>
          {t("render.camera.hint")}
        </AppText>
      )}
    </Sheet>
  );
}
