import { router } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/chip";
import { useApp } from "@/features/app-shell/app-context";
import { useFeedbackState } from "@/features/editor/editor-context";

const OFFER_DURATION_MS = 12_000;

/**
 * Offers the guide in the first Editor that opens. It stands where the readout will, so it gives
 * way to the first readout, or to a timeout.
 */
export function GuideOffer() {
  const { t } = useTranslation();
  const { settingsStore } = useApp();
  const hasReadout = useFeedbackState((state) => state.readout !== null);
  const [isOffered, setIsOffered] = useState(!settingsStore.getState().hasOfferedGuide);

  useEffect(() => {
    if (!isOffered) return;
    settingsStore.setState({ hasOfferedGuide: true });
    const timeout = setTimeout(() => setIsOffered(false), OFFER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [isOffered, settingsStore]);

  function openGuide() {
    setIsOffered(false);
    router.navigate("/guide");
  }

  if (isOffered && hasReadout) setIsOffered(false);
  if (!isOffered) return null;
  return (
    <View style={styles.offer}>
      <Chip label={t("guide.offer")} icon="gesture-tap" isFloating onPress={openGuide} />
    </View>
  );
}

const styles = StyleSheet.create({
  offer: { position: "absolute", top: -2, right: 0 },
});
