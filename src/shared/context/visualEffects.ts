import type { ComponentType, PropsWithChildren } from 'react';
import { createServiceContext } from './createServiceContext';

export interface GradientProps {
  /** Colour stops from top to bottom. */
  colors: string[];
}

export interface VisualEffects {
  /** Softens its children. Decoration only: it does not make them unreadable. */
  Blur: ComponentType<PropsWithChildren>;
  /** Fills its parent. */
  Gradient: ComponentType<GradientProps>;
}

export const [VisualEffectsProvider, useVisualEffects] =
  createServiceContext<VisualEffects>('VisualEffects');
