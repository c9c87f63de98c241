export const matchProblems = {};
