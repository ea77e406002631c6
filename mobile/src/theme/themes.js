import { DarkTheme, DefaultTheme } from 'expo-router';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import { darkColors, fontFamily, getTint, lightColors, typography } from './tokens';

// Each Inter weight is its own font family, so `fontWeight` must not synthesize another.
const regularFont = { fontFamily: fontFamily.regular, fontWeight: 'normal', letterSpacing: 0 };
const semiboldFont = { ...regularFont, fontFamily: fontFamily.semibold };
const boldFont = { ...regularFont, fontFamily: fontFamily.bold };

const regularFonts = configureFonts({ config: regularFont });
const semiboldFonts = configureFonts({ config: semiboldFont });
const paperFonts = {
  ...regularFonts,
  headlineMedium: { ...boldFont, ...typography.headline },
  headlineSmall: { ...boldFont, ...typography.section },
  titleMedium: semiboldFonts.titleMedium,
  titleSmall: semiboldFonts.titleSmall,
  labelLarge: semiboldFonts.labelLarge,
  labelMedium: semiboldFonts.labelMedium,
  labelSmall: semiboldFonts.labelSmall,
};

/** Maps the tokens onto every Material role, so that no Paper default color remains. */
function createPaperColors(colors, inverseColors) {
  const accentRoles = ['Primary', 'Secondary', 'Tertiary'].flatMap((role) => [
    [role.toLowerCase(), colors.accentText],
    [`on${role}`, colors.background],
    [`${role.toLowerCase()}Container`, colors.accentContainer],
    [`on${role}Container`, colors.onSurface],
  ]);
  return {
    ...colors,
    ...Object.fromEntries(accentRoles),
    onBackground: colors.onSurface,
    onError: colors.background,
    errorContainer: getTint(colors.error),
    onErrorContainer: colors.error,
    surfaceDisabled: colors.surfaceVariant,
    onSurfaceDisabled: colors.outline,
    inverseSurface: colors.onSurface,
    inverseOnSurface: colors.background,
    inversePrimary: inverseColors.accentText,
    shadow: '#000000',
    scrim: '#000000',
    elevation: {
      level0: 'transparent',
      level1: colors.surface,
      level2: colors.surface,
      level3: colors.surface,
      level4: colors.surface,
      level5: colors.surface,
    },
  };
}

export const lightTheme = {
  ...MD3LightTheme,
  fonts: paperFonts,
  colors: createPaperColors(lightColors, darkColors),
};

export const darkTheme = {
  ...MD3DarkTheme,
  mode: 'exact',
  fonts: paperFonts,
  colors: createPaperColors(darkColors, lightColors),
};

/** Returns `theme` for the calendar, which draws its selection in the primary Material roles. */
export function createCalendarTheme(theme) {
  const { colors, fonts } = theme;
  return {
    ...theme,
    colors: {
      ...colors,
      primary: colors.onSurface,
      primaryContainer: colors.outlineVariant,
      surface: colors.background,
      // Month names are drawn in this color at 70 % opacity.
      onSurfaceVariant: colors.onSurface,
      elevation: { ...colors.elevation, level3: colors.background },
    },
    fonts: { ...fonts, bodySmall: semiboldFonts.bodyMedium },
  };
}

export function createNavigationTheme({ dark, colors }) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.accent,
    },
    fonts: { regular: regularFont, medium: semiboldFont, bold: semiboldFont, heavy: boldFont },
  };
}
