import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { AppText } from "@/components/app-text";
import { useColors } from "@/components/color-scheme";
import { IconButton } from "@/components/icon-button";
import { LoadingPlaceholder } from "@/components/loading-placeholder";
import { Touchable } from "@/components/touchable";
import { CARD_RADIUS, MIN_TOUCH_SIZE, SHADOWS } from "@/constants/layout";
import { useDateLocale } from "@/features/app-shell/hooks/use-date-locale";
import type { ProjectSummary } from "@/persistence/project-store";

import { formatModifiedDate } from "../format-modified-date";
import { openProject } from "../open-project";
import { getDisplayName } from "../project-names";
import { ProjectThumbnail, THUMBNAIL_RADIUS } from "./project-thumbnail";

interface ProjectCardProps {
  summary: ProjectSummary;
  width: number;
  onOpenMenu: (summary: ProjectSummary) => void;
}

/** A tap opens the Editor or, for a damaged project, the menu. */
export const ProjectCard = memo(function ProjectCard({
  summary,
  width,
  onOpenMenu,
}: ProjectCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const locale = useDateLocale();
  const name = getDisplayName(summary, t);
  const caption = summary.isDamaged
    ? t("projects.damaged.status")
    : formatModifiedDate(new Date(summary.modifiedAt), new Date(), locale, t);

  function openMenu() {
    Keyboard.dismiss();
    onOpenMenu(summary);
  }

  return (
    <CardSurface width={width}>
      <Touchable
        label={name}
        accessibilityHint={caption}
        onPress={summary.isDamaged ? openMenu : () => openProject(summary.id)}
        onLongPress={openMenu}
        style={styles.content}
      >
        <ProjectThumbnail summary={summary} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {name}
          </AppText>
          <AppText
            variant="caption"
            color={summary.isDamaged ? colors.statusNegative : colors.mutedForeground}
            numberOfLines={1}
            style={styles.caption}
          >
            {caption}
          </AppText>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconButton
          label={t("projects.actions", { name })}
          icon="dots-horizontal"
          variant="plain"
          size={MIN_TOUCH_SIZE}
          color={colors.mutedForeground}
          onPress={openMenu}
        />
      </View>
    </CardSurface>
  );
});

export function ProjectCardPlaceholder({ width }: { width: number }) {
  return (
    <CardSurface width={width}>
      <View style={styles.content}>
        <LoadingPlaceholder style={styles.thumbnailPlaceholder} />
        <View style={styles.text}>
          <LoadingPlaceholder style={[styles.textPlaceholder, { width: "72%" }]} />
          <LoadingPlaceholder style={[styles.textPlaceholder, { width: "44%" }]} />
        </View>
      </View>
    </CardSurface>
  );
}

function CardSurface({ width, children }: { width: number; children: ReactNode }) {
  const backgroundColor = useColors().surfaceBackground;
  return <View style={[styles.card, { width, backgroundColor }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, boxShadow: SHADOWS.card },
  content: { flexGrow: 1, padding: 8, paddingBottom: 14, gap: 11 },
  text: { flexGrow: 1, justifyContent: "space-between", paddingHorizontal: 6, gap: 3 },
  caption: { marginRight: 24 },
  menuButton: { position: "absolute", right: 0, bottom: 0 },
  thumbnailPlaceholder: { aspectRatio: 1, borderRadius: THUMBNAIL_RADIUS },
  textPlaceholder: { height: 12, marginVertical: 3, borderRadius: 6 },
});
