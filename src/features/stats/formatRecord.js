export function formatRecord({ winCount, lossCount }) {
  return `${winCount}–${lossCount}`;
}
