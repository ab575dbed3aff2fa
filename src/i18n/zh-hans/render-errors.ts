import type { renderErrors as english } from "../en/render-errors";

export const renderErrors = {
  "material-image-unreadable": "无法将此文件读取为图片。请选择 PNG 或 JPEG。",
  "render-empty": "还没有可渲染的内容。请先绘制墙体或拉伸图形。",
  "render-failed": "无法生成图片，请重试。",
} satisfies typeof english;
