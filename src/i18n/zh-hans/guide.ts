import type { guide as english } from "../en/guide";

export const guide = {
  title: "手势指南",
  offer: "了解手势操作",
  next: "下一步",
  progress: "第 {{number}} 步，共 {{total}} 步",
  pages: {
    draw: {
      title: "按住、调整、松开",
      description: "单指即可绘图。放大镜会显示被手指遮住的位置，松开时确定落点。",
    },
    type: {
      title: "输入精确尺寸",
      description:
        "确定起点后，点按“长度”，输入尺寸并按方向箭头。输入三个尺寸再点按“闭合”，即可画出房间。",
    },
    navigate: {
      title: "双指移动视图",
      description: "拖动可平移，捏合可缩放。使用任何工具或画线途中都可操作，不会留下笔迹。",
    },
    orbit: {
      title: "环绕查看模型",
      description: "在“透视”中，双指可旋转和俯仰视图。从“环绕”切换到“平移”即可平移视图。",
    },
    undo: {
      title: "点按即可撤销",
      description: "双指点按绘图区可撤销，三指点按可重做。长按任意按钮可查看其名称。",
    },
  },
} satisfies typeof english;
