export const cycleScreens = {};
