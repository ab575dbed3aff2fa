import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { PercentSlider } from "@/components/percent-slider";
import { Row } from "@/components/row";
import { useDocumentState } from "@/features/editor/editor-context";
import { updateSun, updateSunStudy } from "@/model/edits/light-edits";
import { areItemsIdentical } from "@/model/identity-cache";
import { getSun } from "@/model/presentation";
import {
  getColorWarmth,
  getSunAngles,
  getSunDirection,
  getWarmthColor,
  MAX_SUN_ALTITUDE_DEG,
  MIN_SUN_ALTITUDE_DEG,
  SUN_PRESETS,
  type SunAngles,
  type SunPresetName,
  type SunSettings,
} from "@/model/sun";

import { AngleSlider } from "./angle-slider";
import { SunDial } from "./sun-dial";
import { SunStudyFields } from "./sun-study-fields";

const PRESET_NAMES = Object.keys(SUN_PRESETS) as SunPresetName[];

export function SunPanel() {
  const { t } = useTranslation();
  const applyEdit = useDocumentState((state) => state.applyEdit);
  const sun = useDocumentState((state) => getSun(state.project.lights));
  const northAngleDeg = useDocumentState((state) => state.project.sunStudy.northAngleDeg);
  const [isStudyOpen, setIsStudyOpen] = useState(false);
  const angles = getSunAngles(sun.direction);

  function changeSun(changes: Partial<SunSettings>, gestureKey?: object) {
    setIsStudyOpen(false);
    applyEdit("sun", (project) => updateSun(project, changes), gestureKey);
  }

  function moveSun(changes: Partial<SunAngles>, gestureKey: object) {
    changeSun({ direction: getSunDirection({ ...angles, ...changes }) }, gestureKey);
  }

  function toggleStudy() {
    if (!isStudyOpen) applyEdit("sun-study", (project) => updateSunStudy(project, {}));
    setIsStudyOpen(!isStudyOpen);
  }

  return (
    <View>
      <Row style={styles.controls}>
        <View style={styles.dialColumn}>
          <SunDial angles={angles} northAngleDeg={northAngleDeg} onChange={moveSun} />
          <Chip label={t("render.sun.study")} isSelected={isStudyOpen} onPress={toggleStudy} />
        </View>
        <View style={styles.fieldColumn}>
          {isStudyOpen ? (
            <SunStudyFields />
          ) : (
            <>
              <AngleSlider
                label={t("render.sun.direction")}
                value={angles.azimuthDeg}
                minimum={0}
                maximum={359}
                onChange={(azimuthDeg, gestureKey) => moveSun({ azimuthDeg }, gestureKey)}
              />
              <AngleSlider
                label={t("render.height")}
                value={angles.altitudeDeg}
                minimum={MIN_SUN_ALTITUDE_DEG}
                maximum={MAX_SUN_ALTITUDE_DEG}
                onChange={(altitudeDeg, gestureKey) => moveSun({ altitudeDeg }, gestureKey)}
              />
              <PercentSlider
                label={t("render.intensity")}
                value={sun.intensity}
                maximum={2}
                onChange={(intensity, gestureKey) => changeSun({ intensity }, gestureKey)}
              />
              <PercentSlider
                label={t("render.sun.warmth")}
                value={getColorWarmth(sun.color)}
                onChange={(warmth, gestureKey) =>
                  changeSun({ color: getWarmthColor(warmth) }, gestureKey)
                }
              />
            </>
          )}
        </View>
      </Row>
      <ChipScroller>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`render.sun.presets.${name}`)}
            isSelected={areItemsIdentical(SUN_PRESETS[name].direction, sun.direction)}
            onPress={() => changeSun(SUN_PRESETS[name])}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { minHeight: 220, alignItems: "flex-start", gap: 20 },
  dialColumn: { alignItems: "center", gap: 2 },
  fieldColumn: { flex: 1 },
});
