export const clubProblems = {};
