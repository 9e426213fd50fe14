export const reportsModule = {};
