import type { VisualEffects } from '../../src/shared/context/visualEffects';

const BLUR_STYLE = { filter: 'blur(4px)' };
const FILL_STYLE = { position: 'absolute', inset: 0 } as const;

export const cssVisualEffects: VisualEffects = {
  Blur: ({ children }) => <div style={BLUR_STYLE}>{children}</div>,
  Gradient: ({ colors }) => (
    <div
      style={{ ...FILL_STYLE, background: `linear-gradient(${colors.join()})` }}
    />
  ),
};
