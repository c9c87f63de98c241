import { Switch } from 'react-native';

/** react-native-web applies `thumbColor` only while the switch is off. */
export function FakeSwitch(switchProps) {
  return <Switch {...switchProps} activeThumbColor={switchProps.thumbColor} />;
}
