const LIGHT_PALETTE = {
  background: '#fafbfc',
  foreground: '#0f172a',
  card: '#ffffff',
  primary: '#2563eb',
  'primary-foreground': '#ffffff',
  muted: '#f1f5f9',
  'muted-foreground': '#475569',
  accent: '#dbeafe',
  'accent-foreground': '#1e3a8a',
  border: '#e2e8f0',
  outline: '#7c8ba1',
  scrim: '#020617',
  success: '#15803d',
  'success-surface': '#dcfce7',
  warning: '#b45309',
  'warning-surface': '#fef3c7',
  destructive: '#b91c1c',
  'destructive-surface': '#fee2e2',
  'chart-1': '#3b82f6',
  'chart-2': '#22c55e',
  'chart-3': '#f97316',
  'chart-4': '#a855f7',
  'chart-5': '#ec4899',
};

export type ColorToken = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorToken, string>;

const DARK_PALETTE: Palette = {
  background: '#0f172a',
  foreground: '#f8fafc',
  card: '#1e293b',
  primary: '#60a5fa',
  'primary-foreground': '#0f172a',
  muted: '#334155',
  'muted-foreground': '#cbd5e1',
  accent: '#1e3a8a',
  'accent-foreground': '#dbeafe',
  border: '#334155',
  outline: '#7c8ba1',
  scrim: '#020617',
  success: '#86efac',
  'success-surface': '#052e16',
  warning: '#fcd34d',
  'warning-surface': '#451a03',
  destructive: '#fca5a5',
  'destructive-surface': '#450a0a',
  'chart-1': '#60a5fa',
  'chart-2': '#4ade80',
  'chart-3': '#fb923c',
  'chart-4': '#c084fc',
  'chart-5': '#f472b6',
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

/** The companion has the same colours in light and dark. */
export const COMPANION_COLORS = {
  fur: '#8a6650',
  muzzle: '#f3dfc8',
  nose: '#f2788f',
  line: '#33211a',
  helmet: '#facc15',
  helmetShade: '#e0a607',
  helmetCross: '#15803d',
  jacket: '#1e40af',
  highlight: '#ffffff',
  sweat: '#7dd3fc',
};
