import type { projects as english } from "../en/projects";

export const projects = {
  title: "项目",
  new: "新建",
  open: "打开",
  newProject: "新建项目",
  createProject: "创建项目",
  renameProject: "重命名项目",
  loading: "正在加载项目",
  today: "今天 {{time}}",
  yesterday: "昨天",
  actions: "{{name}}的操作",
  sharePackage: "分享项目包",
  copySuffix: "副本",
  fields: {
    namePlaceholder: "公寓、住宅或场地",
    nameInvalid: "请输入 1 至 {{maximum}} 个字符的名称",
    unit: "单位",
    gridSpacing: "网格间距",
    defaultHeight: "墙高",
    background: "背景",
  },
  search: { open: "搜索", field: "搜索项目", clear: "清除搜索" },
  empty: {
    title: "还没有项目",
    description: "绘制平面图并拉伸为三维模型，或打开同事发来的项目包。",
  },
  noMatch: {
    title: "没有匹配的项目",
    description: "没有名称包含“{{query}}”的项目。",
  },
  loadError: {
    title: "无法加载项目",
    description: "Lintel 无法读取此设备的存储空间。所有内容均未更改。",
  },
  damaged: {
    name: "已损坏的项目",
    status: "无法打开",
    description: "此项目的文件已损坏。Lintel 未作任何改动，您可以分享它以便修复，或将其删除。",
  },
  recovered: {
    title: "项目已恢复",
    description: "上次保存被中断，Lintel 已恢复到此前保存的版本。您最近的更改可能已丢失。",
  },
  deleteConfirmation: {
    title: "删除项目？",
    message: "“{{name}}”将从此设备中移除。此操作无法撤销。",
  },
  deleted: "已删除“{{name}}”",
  duplicated: "已创建“{{name}}”",
  progress: {
    importing: "正在导入…",
    duplicating: "正在复制…",
    packing: "正在打包…",
    deleting: "正在删除…",
  },
  import: {
    done: "已导入“{{name}}”",
    failed: "导入失败",
    advice: {
      "package-too-new": "请更新 Lintel，然后重新导入此项目包。",
      "package-unreadable": "此文件已损坏或不是 Lintel 项目包。请让发送者重新分享。",
    },
    chooseAnother: "选择其他文件",
  },
} satisfies typeof english;
