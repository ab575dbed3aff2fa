export const paper = {
  plan: "Plan",
  planAtLevel: "Plan at {{position}}",
  elevations: {
    front: "Front elevation",
    back: "Back elevation",
    left: "Left elevation",
    right: "Right elevation",
    angled: "Angled elevation",
  },
  elevationAtPosition: "{{title}} ({{position}})",
  fields: {
    project: "Project",
    drawing: "Drawing",
    scale: "Scale",
    unit: "Dimensions in",
    date: "Date",
    page: "Sheet",
  },
  scaleOnPaper: "1:{{scale}} at {{paperName}}",
};
