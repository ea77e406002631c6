import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, waitFor } from '@testing-library/react-native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { AppThemeProvider, useTheme } from '..';
import { darkTheme, lightTheme } from '../themes';

it('renders its first frame in the stored appearance', async () => {
  const stored = { state: { appearance: 'dark' }, version: 1 };
  await AsyncStorage.setItem('staytale.appearance', JSON.stringify(stored));
  const recordTheme = jest.fn();
  function ThemeProbe() {
    recordTheme(useTheme());
    return null;
  }
  render(
    <AppThemeProvider>
      <ThemeProbe />
    </AppThemeProvider>,
  );
  await waitFor(() => expect(recordTheme).toHaveBeenCalled());
  expect(recordTheme).toHaveBeenNthCalledWith(1, darkTheme);
});

it.each([
  ['light', lightTheme, MD3LightTheme],
  ['dark', darkTheme, MD3DarkTheme],
])('defines every Paper color in the %s theme', (_, theme, paperTheme) => {
  expect(Object.keys(theme.colors)).toEqual(expect.arrayContaining(Object.keys(paperTheme.colors)));
});
