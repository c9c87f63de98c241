import { useEffect, useState } from 'react';
import { formatDuration } from '../../utils';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the time until `deadline` as text, such as "41 h", and updates it every minute. */
export function useTimeLeft(deadline) {
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const intervalId = setInterval(() => setNowMs(Date.now()), UPDATE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return formatDuration(Date.parse(deadline) - nowMs);
}
