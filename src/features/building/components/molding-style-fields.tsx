import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Polygon } from "react-native-svg";

import { Chip } from "@/components/chip";
import { ChipScroller } from "@/components/chip-scroller";
import { useColors } from "@/components/color-scheme";
import { NumberField } from "@/components/number-field";
import { Row } from "@/components/row";
import { useProjectUnit } from "@/features/editor/editor-context";
import { getSharedValue } from "@/features/inspector/hooks/use-element-update";
import { getBounds } from "@/geometry/bounds";
import {
  getBuiltInMoldingStyle,
  getMoldingContour,
  type MoldingStyle,
} from "@/model/building/molding";
import { MOLDING_PROFILE_IDS } from "@/model/building/molding-profiles";

import { PictureTile } from "./picture-tile";

/** The section of a molding, with its wall on the left. */
export function ProfilePicture({
  profile,
  size,
}: Pick<MoldingStyle, "profile"> & { size: number }) {
  const contour = getMoldingContour({ profile });
  const { maxX, maxY } = getBounds(contour);
  const scale = size / Math.max(maxX, maxY);
  const points = contour.map(([x, y]) => [
    size / 2 + (x - maxX / 2) * scale,
    size / 2 - (y - maxY / 2) * scale,
  ]);
  return (
    <Svg width={size} height={size}>
      <Polygon points={points.join(" ")} fill={useColors().foreground} />
    </Svg>
  );
}

interface MoldingStyleFieldsProps {
  moldingStyles: readonly MoldingStyle[];
  /** The elevation that a molding has while it is against the ceiling. */
  ceilingElevation: number;
  onChange: (changes: Partial<MoldingStyle>) => void;
}

export function MoldingStyleFields({
  moldingStyles,
  ceilingElevation,
  onChange,
}: MoldingStyleFieldsProps) {
  const { t } = useTranslation();
  const sharedProfile = getSharedValue(moldingStyles.map(({ profile }) => profile));
  const isAtCeiling = moldingStyles.every(({ elevation }) => elevation === null);
  return (
    <>
      <Row style={styles.heightRow}>
        <NumberField
          label={t("building.elevation")}
          value={getSharedValue(
            moldingStyles.map(({ elevation }) => elevation ?? ceilingElevation),
          )}
          unit={useProjectUnit()}
          onCommit={(elevation) => onChange({ elevation })}
        />
        <View style={styles.ceilingChip}>
          <Chip
            label={t("building.molding.atCeiling")}
            icon="arrow-collapse-up"
            isSelected={isAtCeiling}
            onPress={() => onChange({ elevation: isAtCeiling ? ceilingElevation : null })}
          />
        </View>
      </Row>
      <ChipScroller>
        {MOLDING_PROFILE_IDS.map((profile) => (
          <PictureTile
            key={profile}
            label={t(`catalog.moldingProfiles.${profile}`)}
            isSelected={profile === sharedProfile}
            onPress={() => onChange(getBuiltInMoldingStyle(profile))}
            style={styles.profile}
          >
            <ProfilePicture profile={profile} size={36} />
          </PictureTile>
        ))}
      </ChipScroller>
    </>
  );
}

const styles = StyleSheet.create({
  heightRow: { alignItems: "flex-end" },
  ceilingChip: { paddingBottom: 5 },
  profile: { minWidth: 68 },
});
