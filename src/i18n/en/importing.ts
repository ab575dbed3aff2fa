export const importing = { fileUnit: "Unit of the file" };
