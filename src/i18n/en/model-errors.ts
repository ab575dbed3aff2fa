export const modelErrors = { "model-unreadable": "This 3D model could not be read" };
