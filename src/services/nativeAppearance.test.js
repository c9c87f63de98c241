import { Appearance } from 'react-native';
import { setNativeAppearance } from './nativeAppearance';

test.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('sets the appearance %s as the colour scheme %s', (appearance, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});
