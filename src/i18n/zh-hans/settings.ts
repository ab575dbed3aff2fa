import type { settings as english } from "../en/settings";

export const settings = {
  title: "设置",
  sections: { newProjects: "新项目", drawing: "绘图", general: "通用" },
  defaultUnit: "默认单位",
  background: "背景",
  backgroundHint: "用于这些页面和新项目。现有项目保留各自的背景。",
  snapTolerance: "捕捉容差",
  pixels: "{{value}} 像素",
  language: "语言",
  deviceLanguage: "跟随系统",
  privacySummary: "您的作品仅保存在此设备上，不会收集任何数据。",
  about: {
    title: "关于",
    tagline: "面向建筑与室内设计的制图与三维建模",
    version: "版本 {{version}}",
    privacy: "隐私",
    privacyStatement:
      "Lintel 不收集任何数据，没有账户、统计分析或广告，也从不连接互联网。除非您分享文件，否则项目只保存在此设备上。",
    backups: "备份",
    backupAdvice:
      "卸载 Lintel 会同时删除其中的项目。如需保留副本，请将项目分享为项目包并妥善保存。",
    legal: "法律信息",
    licenses: "开源许可",
  },
} satisfies typeof english;
