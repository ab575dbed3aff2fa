import { useTranslation } from "react-i18next";

import { SwitchRow } from "@/components/switch-row";
import { LengthSlider } from "@/features/editor/components/length-slider";
import { useEditor, useRenderState } from "@/features/editor/editor-context";
import { roundToStep } from "@/geometry/scalar";

import { useRenderedBounds } from "../hooks/use-rendered-bounds";

/** In a single storey, this fraction of the model's height cuts through doors and windows. */
const INITIAL_HEIGHT_FRACTION = 0.65;
/** In metres. The lowest cut leaves the floor in the picture. */
const MIN_CUT_HEIGHT = 0.1;

export function SectionPanel() {
  const { t } = useTranslation();
  const { renderStore } = useEditor();
  const { min, max } = useRenderedBounds();
  const height = useRenderState((state) => state.sectionHeight);
  const setHeight = (sectionHeight: number | null) => renderStore.setState({ sectionHeight });
  const minimum = roundToStep(min[2] + MIN_CUT_HEIGHT, MIN_CUT_HEIGHT);
  const maximum = Math.max(max[2], minimum + MIN_CUT_HEIGHT);
  const initialHeight = roundToStep(
    minimum + (maximum - minimum) * INITIAL_HEIGHT_FRACTION,
    MIN_CUT_HEIGHT,
  );
  return (
    <>
      <SwitchRow
        label={t("render.section.toggle")}
        description={t("render.section.description")}
        value={height !== null}
        onChange={(isCut) => setHeight(isCut ? initialHeight : null)}
      />
      <LengthSlider
        label={t("render.section.height")}
        value={height ?? maximum}
        minimum={minimum}
        maximum={maximum}
        onChange={setHeight}
      />
    </>
  );
}
