export const socialProblems = {};
