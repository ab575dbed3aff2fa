import { memo, type ReactNode, useId } from "react";
import { Defs, LinearGradient, Path, Stop, Text } from "react-native-svg";

import { FONT_FAMILIES } from "@/constants/typography";
import type {
  Picture,
  PictureGradient,
  PictureImage,
  PicturePath,
  PictureText,
} from "@/display-list/picture/types";

export function PathNode({ pathData, style }: Omit<PicturePath, "kind">) {
  return (
    <Path
      // On iOS, a path keeps its dashes when `strokeDasharray` is removed.
      key={style.dashArray ? "dashed" : "solid"}
      d={pathData}
      fill={style.fill ?? "none"}
      fillOpacity={style.fillOpacity}
      fillRule="nonzero"
      stroke={style.stroke}
      strokeOpacity={style.strokeOpacity}
      strokeWidth={style.strokeWidth ?? 1}
      strokeDasharray={style.dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

function GradientNode({ pathData, start, end, startColor, endColor }: PictureGradient) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={start[0]}
          y1={start[1]}
          x2={end[0]}
          y2={end[1]}
        >
          <Stop offset={0} stopColor={startColor} />
          <Stop offset={1} stopColor={endColor} />
        </LinearGradient>
      </Defs>
      <Path d={pathData} fill={`url(#${id})`} fillRule="nonzero" />
    </>
  );
}

export const TextNode = memo(function TextNode({
  text,
  position,
  anchor,
  rotation,
  fontSize,
  color,
  isBold,
}: PictureText) {
  return (
    <Text
      transform={`translate(${position[0]} ${position[1]}) rotate(${rotation})`}
      textAnchor={anchor}
      fontFamily={isBold ? FONT_FAMILIES.semibold : FONT_FAMILIES.medium}
      fontSize={fontSize}
      fill={color}
    >
      {text}
    </Text>
  );
});

interface PictureContentProps {
  picture: Picture;
  /** Without it, images are left out. */
  renderImage?: (image: PictureImage, key: string) => ReactNode;
}

/** The elements of a picture, for use inside an `<Svg>`. */
export function PictureContent({ picture, renderImage }: PictureContentProps) {
  return (
    <>
      {picture.shapes.map((shape, index) => {
        if (shape.kind === "image") return renderImage?.(shape, `${shape.storedPath} ${index}`);
        return shape.kind === "path" ? (
          <PathNode key={index} {...shape} />
        ) : (
          <GradientNode key={index} {...shape} />
        );
      })}
      {picture.texts.map((text, index) => (
        <TextNode key={index} {...text} />
      ))}
    </>
  );
}
