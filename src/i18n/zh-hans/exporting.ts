import type { OmitSingularForms } from "./omit-singular-forms";
import type { exporting as english } from "../en/exporting";

export const exporting = {
  formats: {
    rjproject: "项目包",
    dxf: "CAD 图纸",
    pdf: "按比例出图",
    usdz: "三维场景",
    png: "渲染图",
  },
  contents: {
    rjproject: "全部内容，可继续编辑",
    dxf_other: "线条{{unit}}，{{count}} 个可见图层",
    pdf: "平面图和立面图",
    usdz: "实体、材质和模型",
    png: "当前相机",
    empty: "暂无可导出的内容",
  },
  inUnit: { mm: "以毫米为单位", cm: "以厘米为单位", m: "以米为单位" },
  paperAtScale: "{{paperName}}，1:{{scale}}",
  outlines: "墙体和实体的轮廓",
  outlinesDescription: "包含门窗、房间和家具",
  shareFile: "分享 {{fileName}}",
  shareAnyway: "仍然分享",
  preparing: "正在生成 {{fileName}}…",
  missingFiles: "以下导入的文件无法读取，已略过：{{fileNames}}",
  missingCharacters: "图纸字体缺少以下字符，它们将打印为空白方框：{{characters}}",
  openPreview: { pdf: "预览图纸", png: "预览渲染图" },
  preview: "{{title}}预览",
  pageNumber: "{{title}} · 第 {{number}}/{{total}} 页",
  previousPage: "上一页",
  nextPage: "下一页",
  paper: "图幅",
  orientation: "方向",
  orientations: { landscape: "横向", portrait: "纵向" },
  scale: "比例",
  fit: "自动",
  fitAtScale: "自动（1:{{scale}}）",
  pages: "页面",
  noPages: "请选择有内容的页面。",
  doesNotFit:
    "按 1:{{scale}} 出图将超出 {{paperName}} 图幅并被裁切。请选择更大的图幅或更小的比例。",
} satisfies OmitSingularForms<typeof english>;
