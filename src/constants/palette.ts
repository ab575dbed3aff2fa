/** The colours that the colour sheet offers, by their keys in `common.colors`. */
export const PALETTE = [
  { name: "graphite", color: "#1C1C1E" },
  { name: "grey", color: "#6C6C70" },
  { name: "chalk", color: "#F2EFE9" },
  { name: "sand", color: "#DEC9A6" },
  { name: "ochre", color: "#CC9A3D" },
  { name: "terracotta", color: "#B96A48" },
  { name: "red", color: "#C23B32" },
  { name: "walnut", color: "#6F4E37" },
  { name: "sage", color: "#A3B59B" },
  { name: "green", color: "#5F8173" },
  { name: "sky", color: "#9CC3DE" },
  { name: "blue", color: "#2F62A8" },
  { name: "violet", color: "#7A62A3" },
] as const;
