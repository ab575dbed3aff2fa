export const render = { title: "Render" };
