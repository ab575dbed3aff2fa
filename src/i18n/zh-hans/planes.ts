import type { planes as english } from "../en/planes";

export const planes = {
  title: "工作平面",
  plane: "工作平面",
  ground: "地面",
  level: "标高",
  offset: "偏移",
  sides: { front: "正面", back: "背面", left: "左侧", right: "右侧", angled: "斜向" },
  withContent: "有内容的工作平面",
  alongLine: "沿线条或墙体的立面",
  onFace: "在点按的面上",
  facingCamera: "竖直并朝向相机",
} satisfies typeof english;
