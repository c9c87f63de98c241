import i18next from 'i18next';
import { Linking, Platform } from 'react-native';
import { showErrorToast } from '../../components';

export function isHttpsUrl(url) {
  return /^https:\/\//i.test(url);
}

/** Whether a web page may hand `url` to another app. Custom app schemes are refused. */
export function isSystemUrl(url) {
  return /^(http|mailto|tel):/i.test(url);
}

// React Native's URL#hostname takes an "@" in the path for the end of the credentials.
export function parseHostname(url) {
  return /^https?:\/\/(?:[^/?#]*@)?([^/?#:]+)/i.exec(url)?.[1] ?? '';
}

export function openMapsApp({ lat, lon, label }) {
  // Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
  const encodedLabel = encodeURIComponent(label).replaceAll('(', '%28').replaceAll(')', '%29');
  const url = Platform.select({
    android: `geo:0,0?q=${lat},${lon}(${encodedLabel})`,
    default: `https://maps.apple.com/?ll=${lat},${lon}&q=${encodedLabel}`,
  });
  return openExternalUrl(url);
}

export async function openExternalUrl(url) {
  try {
    await Linking.openURL(url);
  } catch {
    showErrorToast(i18next.t('events:linkFailed'));
  }
}
