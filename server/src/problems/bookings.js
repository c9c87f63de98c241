export const bookingProblems = {};
