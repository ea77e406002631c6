import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const MAX_HEADING_FONT_SCALE = 1.5;
/** For fixed bars and timestamps, which would otherwise crowd out the content. */
export const MAX_CHROME_FONT_SCALE = 1.35;
const MIN_LARGE_FONT_SCALE = 1.3;

/** The greatest font scale of the `Text` below it. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Whether the system's text size leaves no room for two pieces of text side by side. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
