import type { importErrors as english } from "../en/import-errors";

export const importErrors = {
  "import-file-empty": "此文件为空。请重新下载或保存。",
  "import-file-unreadable": "无法读取此文件。请先将其保存到此设备，再从“导入”中选择。",
  "import-too-large": "文件超过 {{maxMegabytes}} MB，无法导入。",
  "import-type-unsupported":
    "Lintel 无法导入 {{type}} 文件。请选择 DXF 图纸、OBJ 或 USDZ 模型、PNG 或 JPEG 图片，或 Lintel 项目包。",
  "import-type-unknown":
    "此文件不是 DXF 图纸、OBJ 或 USDZ 模型、PNG 或 JPEG 图片，也不是 Lintel 项目包。",
  "import-several-files": "一次只能选择一个文件。只有 OBJ 模型可连同其 MTL 文件和贴图一起导入。",
  "import-obj-missing": "MTL 文件只包含材质。请连同其 OBJ 模型一起选择。",
  "import-open-project-unsaved": "当前项目无法保存，因此保持打开。请释放空间后重试。",
  "import-conversion-too-large":
    "最多可转换 {{maxElementCount, number}} 个线条和文字对象，共 {{maxPointCount, number}} 个点。请先隐藏图纸的部分图层。",
} satisfies typeof english;
