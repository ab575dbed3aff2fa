import type { paper as english } from "../en/paper";

export const paper = {
  plan: "平面图",
  planAtLevel: "标高 {{position}} 平面图",
  elevations: {
    front: "正立面图",
    back: "背立面图",
    left: "左立面图",
    right: "右立面图",
    angled: "斜向立面图",
  },
  elevationAtPosition: "{{title}}（{{position}}）",
  fields: {
    project: "项目",
    drawing: "图名",
    scale: "比例",
    unit: "尺寸单位",
    date: "日期",
    page: "图号",
  },
  scaleOnPaper: "1:{{scale}}（{{paperName}}）",
} satisfies typeof english;
