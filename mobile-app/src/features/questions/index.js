export const questionsScreens = {};
export const specialistScreens = {};
