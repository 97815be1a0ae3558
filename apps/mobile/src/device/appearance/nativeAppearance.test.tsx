import { Appearance } from 'react-native';
import { nativeAppearance } from './nativeAppearance';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
] as const)('maps the preference %s to the native scheme %s', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  nativeAppearance.setColorScheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
