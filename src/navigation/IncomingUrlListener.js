import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useSetPendingLink } from '../hooks';
import { getPathFromUrl } from './links';

/** Stores the launch URL, and each URL opened later, as the pending link. */
export function IncomingUrlListener() {
  const setPendingLink = useSetPendingLink();

  useEffect(() => {
    function handleUrl(url) {
      const path = url && getPathFromUrl(url);
      if (path) {
        setPendingLink(path);
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [setPendingLink]);

  return null;
}
