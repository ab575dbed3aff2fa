export const materials = { material: "Material", none: "None" };
