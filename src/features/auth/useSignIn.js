import i18next from 'i18next';
import { useDispatch } from 'react-redux';
import { getErrorMessage, useCreateChallengeMutation, useCreateSessionMutation } from '../../api';
import { PasskeyError, useServices } from '../../services';
import { startSession } from '../../store/sessionSlice';

/** Returns null when the player dismissed the system's passkey prompt. */
export function getSignInErrorMessage(error) {
  if (!(error instanceof PasskeyError)) {
    return getErrorMessage(error);
  }
  return error.reason === 'cancelled' ? null : i18next.t(`auth:passkeyErrors.${error.reason}`);
}

/** Returns the passkey ceremonies. Each starts a session, or rejects with an API or passkey error. */
export function useSignIn() {
  const { passkeys } = useServices();
  const dispatch = useDispatch();
  const [createChallenge] = useCreateChallengeMutation();
  const [createSession] = useCreateSessionMutation();

  async function runCeremony(challengeRequest, requestCredential) {
    const { challengeId, options } = await createChallenge({ body: challengeRequest }).unwrap();
    const credential = await requestCredential(options);
    dispatch(startSession(await createSession({ body: { challengeId, credential } }).unwrap()));
  }

  return {
    signInWithLocalPasskey: () => runCeremony({ purpose: 'authentication' }, passkeys.getImmediate),
    signInWithOtherDevice: () => runCeremony({ purpose: 'authentication' }, passkeys.get),
    createAccount: () => runCeremony({ purpose: 'registration' }, passkeys.create),
    recoverAccount: (recoveryCode) =>
      runCeremony({ purpose: 'registration', recoveryCode }, passkeys.create),
  };
}
