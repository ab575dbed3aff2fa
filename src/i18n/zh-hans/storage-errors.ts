import type { storageErrors as english } from "../en/storage-errors";

export const storageErrors = {
  "package-too-new": "由更新的版本创建",
  "package-unreadable": "无法读取项目包",
  "package-too-large": "此项目过大。项目包最大为 {{megabytes}} MB。",
  "package-too-many-files": "此项目的文件过多。项目包最多包含 {{limit, number}} 个文件。",
  "package-drawing-too-large": "此项目绘制的内容过多。项目包最多包含 {{megabytes}} MB 的图形数据。",
  "project-not-found": "此设备上已没有该项目",
  "project-damaged": "此项目已损坏，无法打开",
  "project-invalid": "最近的一项更改无法保存。请撤销后重试。",
  "storage-full": "设备存储空间不足。请释放空间后重试。",
  "storage-write-failed": "无法保存到此设备，请重试。",
} satisfies typeof english;
