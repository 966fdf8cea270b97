const TINT_ALPHA = '21';
const OUTLINE_ALPHA = '4d';

const PRIMARY = '#3b82f6';
const SUCCESS = '#10b981';
const WARNING = '#f59e0b';
const DANGER = '#ef4444';

const SHARED_COLORS = {
  primary: PRIMARY,
  primaryLight: '#60a5fa',
  primarySolid: '#2563eb',
  primaryShadow: '#2563eb59',
  successSolid: '#047857',
  warningSolid: '#b45309',
  dangerSolid: '#dc2626',
  amber: WARNING,
  white: '#ffffff',
  black: '#000000',
  transparent: '#00000000',
  scrim: '#00000099',
  photoTag: '#000000b3',
  tints: {
    accent: PRIMARY + TINT_ALPHA,
    success: SUCCESS + TINT_ALPHA,
    warning: WARNING + TINT_ALPHA,
    danger: DANGER + TINT_ALPHA,
    secondary: '#94a3b8' + TINT_ALPHA,
  },
  outlines: {
    accent: PRIMARY + OUTLINE_ALPHA,
    success: SUCCESS + OUTLINE_ALPHA,
    warning: WARNING + OUTLINE_ALPHA,
    danger: DANGER + OUTLINE_ALPHA,
  },
};

const LIGHT_COLORS = {
  ...SHARED_COLORS,
  background: '#f5f7fb',
  clearBackground: '#f5f7fb00',
  surface: '#ffffff',
  raised: '#eceff4',
  track: '#d7dce5',
  border: '#e5e7eb',
  shadow: '#1d4ed81f',
  text: '#111827',
  secondary: '#4b5563',
  accent: '#1d4ed8',
  success: '#065f46',
  warning: '#92400e',
  danger: '#b91c1c',
};

const DARK_COLORS = {
  ...SHARED_COLORS,
  background: '#0f172a',
  clearBackground: '#0f172a00',
  surface: '#192134',
  raised: '#232b3e',
  track: '#ffffff29',
  border: '#ffffff1a',
  shadow: '#00000059',
  text: '#f1f5f9',
  secondary: '#94a3b8',
  accent: '#60a5fa',
  success: '#6ee7b7',
  warning: '#fbbf24',
  danger: '#f87171',
};

const PHOTO_COLORS = {
  ...DARK_COLORS,
  background: '#000000',
  clearBackground: '#00000000',
  surface: '#1a1a1f',
  raised: '#252530',
};

/** A component's `tone` prop is a key of `colors`: text, secondary, accent, success, warning or danger. */
export const THEMES = {
  light: { name: 'light', isDark: false, colors: LIGHT_COLORS },
  dark: { name: 'dark', isDark: true, colors: DARK_COLORS },
  photo: { name: 'photo', isDark: true, colors: PHOTO_COLORS },
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const RADIUS = {
  tile: 8,
  input: 12,
  button: 14,
  card: 16,
  dialog: 20,
  sheet: 24,
  full: 999,
};

export const TOUCH_TARGET_SIZE = 44;
export const TAB_BAR_HEIGHT = 64;
export const PHOTO_ASPECT_RATIO = 3 / 4;

export const TYPOGRAPHY = {
  hero: { fontSize: 72, lineHeight: 78, fontWeight: '800', letterSpacing: -3 },
  display: { fontSize: 40, lineHeight: 46, fontWeight: '800', letterSpacing: -1.2 },
  screenTitle: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.6 },
  value: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.8 },
  pushedTitle: { fontSize: 18, lineHeight: 24, fontWeight: '900', textTransform: 'uppercase' },
  sectionTitle: { fontSize: 18, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
  button: { fontSize: 16, lineHeight: 20, fontWeight: '700' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 14, lineHeight: 20 },
  bodyStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tab: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
};
