export const exportErrors = {};
