import { Stack, useSegments } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useMemo } from "react";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ToastHost } from "@/components/toast";
import { useIsWideLayout } from "@/components/use-is-wide-layout";
import { EDITOR_BAR_HEIGHT, HEADER_HEIGHT, READOUT_HEIGHT } from "@/constants/layout";
import { createI18n } from "@/i18n/create-i18n";
import { resolveLanguage } from "@/i18n/languages";

import { useApp, useSettings } from "../app-context";
import { useBundledFonts } from "../hooks/use-bundled-fonts";

const TOAST_MARGIN = 10;
const READOUT_BOTTOM = EDITOR_BAR_HEIGHT + TOAST_MARGIN + READOUT_HEIGHT;

void SplashScreen.preventAutoHideAsync();

export function RootLayout() {
  const { services } = useApp();
  const languageSetting = useSettings((settings) => settings.language);
  const language = resolveLanguage(languageSetting, services.getLanguageTags());
  const i18n = useMemo(() => createI18n(language), [language]);
  const areFontsReady = useBundledFonts();

  useEffect(() => {
    if (areFontsReady) SplashScreen.hide();
  }, [areFontsReady]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <I18nextProvider i18n={i18n}>
          <Stack screenOptions={{ headerShown: false }} />
          <RouteToastHost />
        </I18nextProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Positions toasts below the current route's bar, and below the readout of a narrow Editor. */
function RouteToastHost() {
  const insets = useSafeAreaInsets();
  const [firstSegment] = useSegments();
  const isWide = useIsWideLayout();
  const reservedHeight = firstSegment === "editor" && !isWide ? READOUT_BOTTOM : HEADER_HEIGHT;
  return <ToastHost topOffset={insets.top + reservedHeight + TOAST_MARGIN} />;
}
