import type { exportErrors as english } from "../en/export-errors";

export const exportErrors = {
  "dxf-nothing-to-export":
    "没有可导出的线条或标注。请先绘制、显示隐藏的图层，或将导入的图纸转为线条。",
  "pdf-nothing-to-export": "没有可出图的内容。请先绘制，或显示隐藏的图层。",
} satisfies typeof english;
