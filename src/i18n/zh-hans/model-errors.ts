import type { modelErrors as english } from "../en/model-errors";

export const modelErrors = {
  "model-unreadable": "无法读取此三维模型。请重新导出为 OBJ 或 USDZ。",
  "model-empty": "此模型没有面。请重新导出为多边形网格。",
  "model-file-too-large": "此模型超过 {{maxMegabytes}} MB。请减少细节或缩小贴图后重新导出。",
  "model-unpacked-too-large":
    "此模型解压后超过 {{maxMegabytes}} MB。请减少细节或缩小贴图后重新导出。",
  "model-too-many-triangles": "此模型的三角面超过 {{maxCount, number}} 个。请减少细节后重新导出。",
  "model-too-many-objects": "此模型的部件超过 {{maxCount, number}} 个。请合并部分部件后重新导出。",
  "model-face-too-detailed":
    "此模型中有一个面的顶点超过 {{maxCount, number}} 个。请将面三角化后重新导出。",
  "model-layer-missing": "此模型缺少所需的“{{fileName}}”。请重新导出为单个 USDZ 文件。",
  "model-point-instancer":
    "此模型包含 Lintel 无法读取的散布副本（点实例）。请关闭实例化后重新导出。",
  "model-invalid-coordinates": "此模型已损坏：部分顶点缺失或超出范围。请重新导出。",
  "model-nothing-to-export": "还没有可导出的三维内容。请先绘制墙体或拉伸图形。",
  "image-unreadable": "无法读取此图片。请使用 PNG 或 JPEG。",
  "image-type-unsupported": "不支持 {{type}} 图片。请另存为 PNG 或 JPEG。",
  "image-too-large": "此图片为 {{width}} × {{height}} 像素。请将每边缩小到 {{maxSide}} 像素以内。",
} satisfies typeof english;
