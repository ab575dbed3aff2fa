import { useTranslation } from "react-i18next";
import Svg, { Line } from "react-native-svg";

import {
  StrokeStyleFields,
  useStrokeColor,
} from "@/features/inspector/components/fields/stroke-style-fields";
import { getActiveLayer } from "@/store/document-store";

import { SettingsChip } from "./settings-chip";
import { useDocumentState, useEditor, useToolState } from "../../editor-context";

/** Shows and changes the width, colour and dashing of the next stroke. */
export function StrokeStyleChip() {
  const { t } = useTranslation();
  const { toolStore } = useEditor();
  const style = useToolState((state) => state.strokeStyle);
  const layerId = useDocumentState((state) => getActiveLayer(state).id);
  const color = useStrokeColor(style, layerId);
  const sample = (
    <Svg width={20} height={12}>
      <Line
        key={style.lineStyle}
        x1={0}
        y1={6}
        x2={20}
        y2={6}
        stroke={color}
        strokeWidth={style.width + 1}
        strokeDasharray={style.lineStyle === "dashed" ? [5, 2.5] : undefined}
      />
    </Svg>
  );
  return (
    <SettingsChip
      title={t("tools.actions.lineStyle")}
      label={t("tools.actions.lineStyle")}
      accessory={sample}
      isLabelHidden
    >
      <StrokeStyleFields
        style={style}
        layerId={layerId}
        onChange={(changes) => toolStore.setState({ strokeStyle: { ...style, ...changes } })}
      />
    </SettingsChip>
  );
}
