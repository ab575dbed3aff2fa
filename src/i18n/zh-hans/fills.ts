import type { fills as english } from "../en/fills";

export const fills = {
  brush: "画笔",
  modes: { solid: "纯色", pattern: "图案", gradient: "渐变" },
  firstColors: { solid: "颜色", pattern: "线条颜色", gradient: "起始颜色" },
  secondColors: { pattern: "背景颜色", gradient: "结束颜色" },
  patternScale: "图案比例",
  patternRotation: "图案角度",
  moduleLength: "单块长度",
  moduleWidth: "单块宽度",
  gradientAngle: "方向",
  origin: "设置原点",
  perimeter: "周长",
  patterns: {
    diagonal: "斜线",
    "cross-hatch": "交叉线",
    brick: "砖",
    "square-tile": "方砖",
    "hexagon-tile": "六角砖",
    plank: "木地板",
    herringbone: "人字拼",
    chevron: "鱼骨拼",
    concrete: "混凝土",
    stone: "石材",
    insulation: "保温层",
    grass: "草地",
  },
} satisfies typeof english;
