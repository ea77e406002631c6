export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radius = { control: 12, card: 16, sheet: 24, full: 999 };

export const MIN_TOUCH_SIZE = 44;

export const fontFamily = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamily.bold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fontFamily.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fontFamily.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  section: { fontFamily: fontFamily.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  cardTitle: { fontFamily: fontFamily.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamily.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamily.semibold, fontSize: 16, lineHeight: 22 },
  bodySmall: { fontFamily: fontFamily.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamily.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fontFamily.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamily.semibold, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamily.semibold, fontSize: 12, lineHeight: 16 },
};

const sharedColors = {
  accent: '#FF6A2B',
  onAccent: '#140A05',
  // Controls and labels drawn over a picture look the same in both themes.
  imageBackground: '#000000',
  imageScrim: 'rgba(11, 11, 12, 0.66)',
  onImage: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const darkColors = {
  ...sharedColors,
  background: '#0B0B0C',
  surface: '#161618',
  surfaceVariant: '#222225',
  outline: '#76757A',
  outlineVariant: '#2E2E32',
  onSurface: '#F6F5F3',
  onSurfaceVariant: '#A8A6A2',
  accentText: '#FF8A57',
  accentContainer: '#45271C',
  success: '#4ADE80',
  warning: '#FBBF24',
  error: '#FF8585',
  info: '#7CB8FF',
};

export const lightColors = {
  ...sharedColors,
  background: '#FAF8F5',
  surface: '#FFFFFF',
  surfaceVariant: '#F1EEE9',
  outline: '#8A857D',
  outlineVariant: '#E4E0D9',
  onSurface: '#171513',
  onSurfaceVariant: '#5F5B55',
  accentText: '#AD3705',
  accentContainer: '#FFE4D9',
  success: '#136935',
  warning: '#844E00',
  error: '#B0201A',
  info: '#1B59AD',
};

/** Backgrounds for initials; each has a contrast of at least 4.5 with `onImage`. */
export const avatarColors = [
  '#80303F',
  '#2F5F80',
  '#7A622B',
  '#804B30',
  '#2A7559',
  '#6F3080',
  '#3F4A8A',
  '#7D2F56',
];

/** Gradient stops of the cover placeholder, by service. */
export const serviceGradients = {
  stay: ['#4B3A8F', '#E0785A'],
  dining: ['#8C2440', '#F0953F'],
  experience: ['#14566E', '#4FB596'],
};

/** Returns a `#RRGGBB` color at the 12 % opacity used behind text of the same color. */
export function getTint(color) {
  return `${color}1F`;
}
