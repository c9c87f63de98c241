import { useEffect, useEffectEvent } from 'react';

const FRAME_STYLE = { flex: 1, border: 0, backgroundColor: 'white' };

export function FakeWebView({ url, onProgress, onError }) {
  const handleError = useEffectEvent(onError);

  // An iframe reports no load failure, so a separate request detects it.
  useEffect(() => {
    fetch(url, { mode: 'no-cors' }).catch(() => handleError());
  }, [url]);

  return (
    <iframe
      title={url}
      src={url}
      sandbox="allow-forms allow-scripts"
      style={FRAME_STYLE}
      onLoad={() => onProgress(1)}
    />
  );
}
