/** Surface and text colour pairs with a contrast of at least 4.5:1. */
export const TONES = {
  neutral: { surfaceClass: 'bg-muted', color: 'muted-foreground' },
  accent: { surfaceClass: 'bg-accent', color: 'accent-foreground' },
  success: { surfaceClass: 'bg-success-surface', color: 'success' },
  warning: { surfaceClass: 'bg-warning-surface', color: 'warning' },
  destructive: { surfaceClass: 'bg-destructive-surface', color: 'destructive' },
} as const;

export type Tone = keyof typeof TONES;
