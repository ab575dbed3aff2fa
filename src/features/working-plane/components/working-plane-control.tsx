import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { Chip } from "@/components/chip";
import { Icon } from "@/components/icon";
import { Sheet } from "@/components/sheet";
import { Touchable } from "@/components/touchable";
import { useFloatingStyle } from "@/components/use-floating-style";
import { useViewState } from "@/features/editor/editor-context";
import { getWorkingPlane } from "@/store/view-store";

import { KeyPlan } from "./key-plan";
import { WorkingPlaneForm } from "./working-plane-form";
import { usePlaneName } from "../hooks/use-plane-name";

const KEY_PLAN_SIZE = { width: 116, height: 96 };
const CAPTION_HEIGHT = 36;

export const KEY_PLAN_CARD_SIZE = {
  ...KEY_PLAN_SIZE,
  height: KEY_PLAN_SIZE.height + CAPTION_HEIGHT,
};

/** Names the working plane and opens the sheet that changes it. Elevation adds a key plan. */
export function WorkingPlaneControl() {
  const { t } = useTranslation();
  const floatingStyle = useFloatingStyle();
  const isElevation = useViewState((state) => state.viewMode === "elevation");
  const planeName = usePlaneName()(useViewState(getWorkingPlane));
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      {isElevation ? (
        <View style={[styles.card, floatingStyle]}>
          <KeyPlan size={KEY_PLAN_SIZE} />
          <Touchable
            label={t("planes.plane")}
            aria-valuetext={planeName}
            hitSlop={{ bottom: 8 }}
            onPress={() => setIsOpen(true)}
            style={styles.caption}
          >
            <AppText variant="label">{planeName}</AppText>
            <Icon name="chevron-right" size={16} />
          </Touchable>
        </View>
      ) : (
        <Chip
          label={t("planes.plane")}
          value={planeName}
          isFloating
          onPress={() => setIsOpen(true)}
        />
      )}
      {isOpen && (
        <Sheet title={t("planes.title")} closeButton="done" backdrop="clear" onClose={closeSheet}>
          <WorkingPlaneForm onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, alignItems: "center" },
  caption: {
    height: CAPTION_HEIGHT,
    paddingLeft: 12,
    paddingRight: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 2,
  },
});
