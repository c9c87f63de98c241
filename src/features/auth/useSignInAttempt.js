import { useState } from 'react';
import { useSubmit } from '../../hooks';
import { getSignInErrorMessage } from './useSignIn';

/** Like `useSubmit`, but returns the failure as `errorMessage`, to be shown in a banner. */
export function useSignInAttempt(runCeremony) {
  const [error, setError] = useState(null);

  function startAttempt(values) {
    setError(null);
    return runCeremony(values);
  }

  function recordError(attemptError) {
    setError(attemptError);
    return true;
  }

  const { submit, isPending } = useSubmit(startAttempt, { onError: recordError });
  return { submit, isPending, error, errorMessage: error && getSignInErrorMessage(error) };
}
