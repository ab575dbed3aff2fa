import type { OmitSingularForms } from "./omit-singular-forms";
import type { layers as english } from "../en/layers";

export const layers = {
  title: "图层",
  add: "添加图层",
  active: "当前",
  itemCount_other: "{{count, number}} 个对象",
  show: "显示",
  unlock: "解锁",
  showLayer: "显示{{name}}",
  hideLayer: "隐藏{{name}}",
  lockLayer: "锁定{{name}}",
  unlockLayer: "解锁{{name}}",
  colorOf: "{{name}}的颜色",
  moreFor: "{{name}}的更多操作",
  moveUp: "上移",
  moveDown: "下移",
  delete: "删除图层",
  deleteTitle: "删除“{{name}}”？",
  contentQuestion_other: "此图层包含 {{count, number}} 个对象。要移到其他图层，还是一并删除？",
  moveTo: "移到",
  moveContent: "移动内容并删除图层",
  deleteContent: "删除图层及内容",
} satisfies OmitSingularForms<typeof english>;
