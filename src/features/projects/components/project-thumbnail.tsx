import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

import { useColors } from "@/components/color-scheme";
import { Icon } from "@/components/icon";
import { COLORS, type Colors } from "@/constants/colors";
import type { ProjectSummary } from "@/persistence/project-store";

import { useThumbnailUri } from "../hooks/use-thumbnail-uri";

export const THUMBNAIL_RADIUS = 18;

/** An isometric ground grid of 6 × 6 cells, in a 160 × 160 view box. */
const GROUND_GRID_PATH = Array.from({ length: 7 }, (_, index) => {
  const offset = index * 11;
  return `M${80 + offset} ${62 + offset / 2}l-66 33M${80 - offset} ${62 + offset / 2}l66 33`;
}).join("");

export function ProjectThumbnail({ summary }: { summary: ProjectSummary }) {
  const screenColors = useColors();
  const projectColors = COLORS[summary.background];
  const uri = useThumbnailUri(summary);

  if (summary.isDamaged) {
    return (
      <View style={[styles.frame, { backgroundColor: screenColors.controlBackground }]}>
        <Icon name="file-alert-outline" size={44} color={screenColors.mutedForeground} />
      </View>
    );
  }
  return (
    <View style={[styles.frame, { backgroundColor: projectColors.renderBackground }]}>
      {uri === null && <EmptySceneDrawing colors={projectColors} />}
      {uri && (
        // A new thumbnail keeps its URI, and Android ignores `cacheKey` for local files.
        <Image
          key={summary.thumbnailVersion}
          testID="project-thumbnail"
          source={{ uri }}
          cachePolicy="none"
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

/** The dashed outline of a block on a ground grid, for a project that has no thumbnail. */
function EmptySceneDrawing({ colors }: { colors: Colors }) {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 160 160">
      <G stroke={colors.mutedForeground} strokeLinejoin="round" strokeLinecap="round" fill="none">
        <Path d={GROUND_GRID_PATH} strokeWidth={0.75} strokeOpacity={0.3} />
        <Path
          d="M80 84 113 100.5 80 117 47 100.5Z"
          fill={colors.surfaceBackground}
          strokeWidth={1.4}
        />
        <Path
          d="M80 38 113 54.5 80 71 47 54.5ZM47 54.5v46M113 54.5v46M80 71v46"
          strokeWidth={1.1}
          strokeDasharray="2.5 3.6"
        />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 1,
    borderRadius: THUMBNAIL_RADIUS,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
});
