import type { dxfErrors as english } from "../en/dxf-errors";

export const dxfErrors = {
  "dxf-too-large": "此图纸超过 {{maxMegabytes}} MB。请只保存需要的部分后重试。",
  "dxf-is-dwg": "这是 DWG 文件。请在 CAD 软件中另存为 DXF 后再导入。",
  "dxf-unrecognized": "此文件不是 DXF 图纸",
  "dxf-malformed": "此图纸已损坏。请在 CAD 软件中重新保存。",
  "dxf-incomplete": "此图纸不完整，缺少结尾部分。请重新下载或保存。",
  "dxf-empty": "此图纸的模型空间为空。布局不会被导入。",
  "dxf-entities-unsupported":
    "此图纸只包含 Lintel 无法导入的对象（{{types}}）。请在 CAD 软件中将其分解为线条后重新保存。",
  "dxf-block-self-reference": "图块“{{blockName}}”引用了自身。请在 CAD 软件中修复图纸后重新保存。",
  "dxf-block-nesting-too-deep": "此图纸的图块嵌套超过 {{maxDepth}} 层。请分解部分图块后重新保存。",
  "dxf-expansion-too-large": "此图纸内容过多，无法打开。请只保存需要的部分后重试。",
  "dxf-coordinate-invalid":
    "此图纸中有对象的位置或尺寸无法读取或过大。请在 CAD 软件中将其删除后重新保存。",
} satisfies typeof english;
