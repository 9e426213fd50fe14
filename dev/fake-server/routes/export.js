export const exportModule = {};
