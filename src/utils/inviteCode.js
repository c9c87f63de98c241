/** "K7M4Q-9XW2T" */
export function formatInviteCode(code) {
  return `${code.slice(0, 5)}-${code.slice(5)}`;
}
