/** Builds the public link of a personal invitation code or of a club's join code. */
export function buildClubInviteUrl(context, code) {
  return `${context.config.publicUrl}/c/${code}`;
}
