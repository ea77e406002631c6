import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { useEffect, useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { useAppearanceStore } from './appearanceStore';
import { createNavigationTheme, darkTheme, lightTheme } from './themes';
import { ThemeContext } from './useTheme';

const FONTS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

SplashScreen.preventAutoHideAsync();

/** Provides the theme, and holds the splash screen until fonts and the appearance have loaded. */
export function AppThemeProvider({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [isAppearanceLoaded, setIsAppearanceLoaded] = useState(false);
  const appearance = useAppearanceStore((state) => state.appearance);
  const systemScheme = useColorScheme();

  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isReady = isAppearanceLoaded && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    // rehydrate() also resolves when storage cannot be read, which leaves the default in place.
    useAppearanceStore.persist.rehydrate().then(() => setIsAppearanceLoaded(true));
  }, []);

  useEffect(() => {
    SystemUI.setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  useEffect(() => {
    if (isReady) SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={theme}>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          {children}
        </ThemeProvider>
      </PaperProvider>
    </ThemeContext>
  );
}
