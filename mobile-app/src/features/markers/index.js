export const markersScreens = {};
