import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { ColorField } from "@/components/color-field";
import { useColors } from "@/components/color-scheme";
import { IconButton } from "@/components/icon-button";
import { PercentSlider } from "@/components/percent-slider";
import { Row } from "@/components/row";
import { LengthSlider } from "@/features/editor/components/length-slider";
import { useDocumentState, useEditor } from "@/features/editor/editor-context";
import { type LightChanges, removeLight, updateLight } from "@/model/edits/light-edits";
import { MAX_POINT_LIGHT_COUNT } from "@/model/presentation";
import type { Light } from "@/model/schemas/presentation";

import { usePointLights } from "../hooks/use-point-lights";
import { useRenderedBounds } from "../hooks/use-rendered-bounds";

/** How far above the model the height slider reaches, in metres. */
const HEADROOM = 2;

function LightFields({ light }: { light: Light }) {
  const { t } = useTranslation();
  const colors = useColors();
  const applyEdit = useDocumentState((state) => state.applyEdit);
  const bounds = useRenderedBounds();
  const [x, y, z] = light.position;

  function changeLight(changes: LightChanges, gestureKey?: object) {
    applyEdit("light", (project) => updateLight(project, light.id, changes), gestureKey);
  }

  return (
    <>
      <LengthSlider
        label={t("render.height")}
        value={z}
        minimum={Math.floor(bounds.min[2])}
        maximum={Math.ceil(bounds.max[2]) + HEADROOM}
        onChange={(height, gestureKey) => changeLight({ position: [x, y, height] }, gestureKey)}
      />
      <Row>
        <View style={styles.intensity}>
          <PercentSlider
            label={t("render.intensity")}
            value={light.intensity}
            maximum={3}
            onChange={(intensity, gestureKey) => changeLight({ intensity }, gestureKey)}
          />
        </View>
        <ColorField
          label={t("render.lights.color")}
          value={light.color}
          onChange={(color, gestureKey) => changeLight({ color }, gestureKey)}
        />
        <IconButton
          label={t("render.lights.delete")}
          icon="trash-can-outline"
          color={colors.statusNegative}
          onPress={() => applyEdit("delete-light", (project) => removeLight(project, light.id))}
        />
      </Row>
    </>
  );
}

export function LightsPanel() {
  const { t } = useTranslation();
  const { renderStore, renderController } = useEditor();
  const { lights, selectedIndex } = usePointLights();
  const limit = MAX_POINT_LIGHT_COUNT;
  return (
    <>
      <AppText variant="caption" isMuted>
        {lights.length === 0
          ? t("render.lights.empty", { limit })
          : t("render.lights.dragHint", { number: lights.length, limit })}
      </AppText>
      <ChipScroller>
        <Chip
          label={t("render.lights.add")}
          icon="plus"
          isDisabled={lights.length >= limit}
          onPress={() => renderController.addLight()}
        />
        {lights.map(({ id }, index) => (
          <Chip
            key={id}
            label={t("render.lights.name", { number: index + 1 })}
            isSelected={index === selectedIndex}
            onPress={() => renderStore.setState({ selectedLightId: id })}
          />
        ))}
      </ChipScroller>
      {selectedIndex !== -1 && (
        <LightFields key={lights[selectedIndex].id} light={lights[selectedIndex]} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intensity: { flex: 1, marginRight: 4 },
});
