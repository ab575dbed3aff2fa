export const tracing = { opacity: "Opacity" };
