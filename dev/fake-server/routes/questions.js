export const questionsModule = {};
