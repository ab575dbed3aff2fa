import { useTranslation } from "react-i18next";

import { SliderField } from "@/components/slider-field";
import type { ReferenceImage } from "@/model/schemas/elements";

import { useElementUpdate } from "../../hooks/use-element-update";

export function ReferenceImageFields({ images }: { images: readonly ReferenceImage[] }) {
  const { t } = useTranslation();
  const updateImages = useElementUpdate(images);
  return (
    <SliderField
      label={t("tracing.opacity")}
      value={images[0].opacity}
      valueText={`${Math.round(images[0].opacity * 100)}%`}
      minimum={0.1}
      maximum={1}
      onChange={(opacity, gestureKey) =>
        updateImages((image) => ({ ...image, opacity }), gestureKey)
      }
    />
  );
}
