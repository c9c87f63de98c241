export const resultProblems = {};
