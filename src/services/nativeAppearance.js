import { Appearance } from 'react-native';

/** Applies the app's appearance to what the system draws: dialogs, pickers and the share sheet. */
export function setNativeAppearance(appearance) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
