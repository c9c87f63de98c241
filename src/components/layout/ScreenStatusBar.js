import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Screens stay mounted in tabs and stacks, so only the focused one may set the status bar. */
export function ScreenStatusBar({ isOverDarkContent }) {
  const isFocused = useIsFocused();
  return isFocused && <StatusBar barStyle={isOverDarkContent ? 'light-content' : 'dark-content'} />;
}
