import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { IconName } from "@/components/icon";
import { ListItem } from "@/components/list-item";
import type { PageLayout } from "@/formats/pdf/page-layout";
import type { Project } from "@/model/schemas/project";

import { EXPORT_FORMATS, type ExportFormat } from "../export-formats";

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  rjproject: "package-variant-closed",
  dxf: "file-cad",
  pdf: "file-pdf-box",
  usdz: "cube-outline",
  png: "image-outline",
};

interface FormatListProps {
  project: Project;
  pageLayout?: PageLayout;
  isEmpty: (format: ExportFormat) => boolean;
  value: ExportFormat;
  onChange: (format: ExportFormat) => void;
}

export function FormatList({ project, pageLayout, isEmpty, value, onChange }: FormatListProps) {
  const { t } = useTranslation();

  function describeContents(format: ExportFormat): string {
    if (isEmpty(format)) return t("exporting.contents.empty");
    if (format === "dxf") {
      const count = project.layers.filter((layer) => layer.visible).length;
      return t("exporting.contents.dxf", { count, unit: t(`exporting.inUnit.${project.unit}`) });
    }
    if (format === "pdf" && pageLayout) {
      return t("exporting.paperAtScale", {
        paperName: pageLayout.paperName,
        scale: pageLayout.scale,
      });
    }
    return t(`exporting.contents.${format}`);
  }

  return (
    <View>
      {EXPORT_FORMATS.map((format) => (
        <ListItem
          key={format}
          label={t(`exporting.formats.${format}`)}
          description={`.${format} · ${describeContents(format)}`}
          icon={FORMAT_ICONS[format]}
          isSelected={format === value}
          onPress={() => onChange(format)}
        />
      ))}
    </View>
  );
}
