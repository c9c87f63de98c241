export const resultProblems = {
  INVALID_SCORE: { status: 422, title: 'The score is not valid' },
  RESULT_CHANGED: { status: 409, title: 'The score has changed since it was read' },
  OWN_RESULT: { status: 403, title: 'The submitter of a score cannot validate it' },
  OPERATOR_REQUIRED: { status: 409, title: 'Only the operator can settle this match' },
};
