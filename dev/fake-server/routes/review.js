export const reviewModule = {};
