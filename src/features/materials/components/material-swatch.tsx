import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { memo } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/components/color-scheme";
import { useStoredImageUri } from "@/features/editor/hooks/use-stored-image-uri";
import type { Material } from "@/model/schemas/presentation";

const SHEEN_COLORS = ["#FFFFFF00", "#FFFFFFB0", "#FFFFFF00", "#00000050"] as const;
const SHEEN_LOCATIONS = [0, 0.3, 0.55, 1] as const;

function TextureImage({ texturePath }: { texturePath: string }) {
  const uri = useStoredImageUri(texturePath);
  return uri ? <Image source={{ uri }} style={styles.texture} /> : null;
}

interface MaterialSwatchProps {
  material: Material;
  size: number;
  borderRadius: number;
}

/** Shows the texture multiplied by the base colour, as the scene does, with a sheen if it is glossy. */
export const MaterialSwatch = memo(function MaterialSwatch({
  material,
  size,
  borderRadius,
}: MaterialSwatchProps) {
  const { texturePath, baseColor, roughness, metalness } = material;
  const borderColor = useColors().swatchOutline;
  const sheenOpacity = (1 - roughness) * (0.3 + 0.7 * Math.max(metalness, 1 - material.opacity));
  return (
    <View style={[styles.swatch, { width: size, height: size, borderRadius }]}>
      {texturePath !== null && <TextureImage key={texturePath} texturePath={texturePath} />}
      <View style={[styles.tint, { backgroundColor: baseColor }]} />
      <LinearGradient
        colors={SHEEN_COLORS}
        locations={SHEEN_LOCATIONS}
        start={[0, 0]}
        end={[1, 1]}
        style={[StyleSheet.absoluteFill, { opacity: sheenOpacity }]}
      />
      <View style={[styles.outline, { borderRadius, borderColor }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: { overflow: "hidden", isolation: "isolate", backgroundColor: "white" },
  texture: { width: "250%", height: "250%" },
  tint: { position: "absolute", inset: 0, mixBlendMode: "multiply" },
  outline: { position: "absolute", inset: 0, borderWidth: 1 },
});
