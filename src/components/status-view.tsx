import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "./app-text";
import { useColors } from "./color-scheme";
import { Icon, type IconName } from "./icon";
import { useIsLandscapePhone } from "./use-is-landscape-phone";

interface StatusViewProps {
  picture: ReactNode;
  title: string;
  description: string;
  /** The actions that the user can take next. */
  children?: ReactNode;
}

/** An empty, error or no-match state. A phone in landscape has no room for its picture. */
export function StatusView({ picture, title, description, children }: StatusViewProps) {
  const hasPicture = !useIsLandscapePhone();
  return (
    <View style={styles.container}>
      {hasPicture && picture}
      <AppText role="heading" variant="headline" style={[styles.text, hasPicture && styles.title]}>
        {title}
      </AppText>
      <AppText variant="description" isMuted style={styles.text}>
        {description}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

/** The picture of a `StatusView` that has no illustration. */
export function StatusIcon({ name, isNegative }: { name: IconName; isNegative?: boolean }) {
  const colors = useColors();
  return (
    <View style={[styles.iconTile, { backgroundColor: colors.controlBackground }]}>
      <Icon name={name} size={34} color={isNegative ? colors.statusNegative : colors.foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: "100%", maxWidth: 310, alignSelf: "center", alignItems: "center", gap: 6 },
  text: { textAlign: "center" },
  title: { marginTop: 14 },
  actions: { alignSelf: "stretch", marginTop: 18, gap: 12 },
  iconTile: {
    width: 76,
    height: 76,
    borderRadius: 24,
    alignItems: "center",
    justifyContent: "center",
  },
});
