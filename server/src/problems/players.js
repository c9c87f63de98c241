export const playerProblems = {
  INVALID_CHALLENGE: { status: 401, title: 'The challenge is unknown, expired or already used' },
  INVALID_CREDENTIAL: { status: 401, title: 'The passkey could not be verified' },
  INVALID_RECOVERY_CODE: { status: 401, title: 'The recovery code is unknown or already used' },
  ACCOUNT_SUSPENDED: { status: 403, title: 'The account is suspended' },
  PROFILE_REQUIRED: { status: 403, title: 'The account has no profile' },
  PLAYER_NOT_FOUND: { status: 404, title: 'Player not found' },
  INVALID_AVAILABILITY: { status: 422, title: 'An availability block must end after its start' },
  LOCATION_REQUIRED: { status: 422, title: 'The profile has no coordinates' },
  UNKNOWN_CITY: { status: 422, title: 'The city is not in the city table' },
};
