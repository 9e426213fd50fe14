export const plannerModule = {};
