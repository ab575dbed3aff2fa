import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/color-scheme";
import type { IconName } from "@/components/icon";
import { SHADOWS } from "@/constants/layout";

import { TabButton } from "./tab-button";
import { TAB_BAR_HEIGHT, useTabBarLayout } from "../hooks/use-tab-bar-layout";

interface FloatingTabBarProps {
  tabs: readonly { routeName: string; label: string; icon: IconName }[];
  activeRouteName: string;
  onSelect: (routeName: string) => void;
}

export function FloatingTabBar({ tabs, activeRouteName, onSelect }: FloatingTabBarProps) {
  const { screenBackground, tabBarGradient, tabBarBorder } = useColors();
  const { bottomOffset, contentPadding } = useTabBarLayout();
  return (
    <>
      <LinearGradient
        colors={[`${screenBackground}00`, `${screenBackground}D9`, screenBackground]}
        style={[styles.contentFade, { height: contentPadding }]}
      />
      <View role="tablist" style={[styles.bar, { bottom: bottomOffset }]}>
        <LinearGradient
          colors={tabBarGradient}
          style={[styles.background, { borderColor: tabBarBorder }]}
        />
        {tabs.map(({ routeName, label, icon }) => (
          <TabButton
            key={routeName}
            label={label}
            icon={icon}
            isActive={routeName === activeRouteName}
            onPress={() => onSelect(routeName)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  contentFade: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "none" },
  bar: {
    position: "absolute",
    alignSelf: "center",
    width: 250,
    height: TAB_BAR_HEIGHT,
    borderRadius: 30,
    boxShadow: SHADOWS.floating,
    flexDirection: "row",
  },
  background: { position: "absolute", inset: 0, borderRadius: 30, borderWidth: 1.5 },
});
