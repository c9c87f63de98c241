import { featureScreens } from '../features/registry';

const ENTRY_SCREEN_NAMES = { signedOut: 'SignIn', noProfile: 'ProfileSetup' };

export function getAccountState(user) {
  if (!user) {
    return 'signedOut';
  }
  return user.hasProfile ? 'ready' : 'noProfile';
}

/** Returns the stack screens that exist in an account state. */
export function listScreens(accountState) {
  if (accountState === 'ready') {
    return featureScreens.filter(({ name }) => !Object.values(ENTRY_SCREEN_NAMES).includes(name));
  }
  return featureScreens.filter(({ name }) => name === ENTRY_SCREEN_NAMES[accountState]);
}
