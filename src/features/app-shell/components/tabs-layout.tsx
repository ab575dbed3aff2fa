import { Tabs } from "expo-router/js-tabs";
import { useTranslation } from "react-i18next";

import { useColors } from "@/components/color-scheme";

import { FloatingTabBar } from "./floating-tab-bar";
import { ThemedScreen } from "./themed-screen";

/** One `Screen` holds both tabs, so that their sheets cover the tab bar. */
export function TabsLayout() {
  return (
    <ThemedScreen>
      <TabNavigator />
    </ThemedScreen>
  );
}

function TabNavigator() {
  const { t } = useTranslation();
  const backgroundColor = useColors().screenBackground;
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor } }}
      tabBar={({ state, navigation }) => (
        <FloatingTabBar
          tabs={[
            { routeName: "index", label: t("projects.title"), icon: "view-grid" },
            { routeName: "settings", label: t("settings.title"), icon: "tune-variant" },
          ]}
          activeRouteName={state.routes[state.index].name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    />
  );
}
