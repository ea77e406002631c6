/** The theme color name of each tone. */
export const TONE_COLORS = {
  neutral: 'onSurfaceVariant',
  accent: 'accentText',
  success: 'success',
  warning: 'warning',
  error: 'error',
  info: 'info',
};
