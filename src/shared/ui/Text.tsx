import { createContext, useContext, type PropsWithChildren } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

const SIZE_CLASSES = {
  xs: 'text-xs',
  sm: 'text-sm',
  base: 'text-base',
  lg: 'text-lg',
  '2xl': 'text-2xl',
  '3xl': 'text-3xl',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  'accent-foreground': 'text-accent-foreground',
  background: 'text-background',
  success: 'text-success',
  warning: 'text-warning',
  destructive: 'text-destructive',
};

const LIMITED_SCALE_PROPS = {
  maxFontSizeMultiplier: 1.3,
  testID: 'limited-scale-text',
};

const ScaleLimitContext = createContext(false);

/** Caps the system font scale where text cannot scroll or wrap: fixed bars and grid cells. */
export function FontScaleLimit({ children }: PropsWithChildren) {
  return <ScaleLimitContext value>{children}</ScaleLimitContext>;
}

type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  color?: TextColor;
  isBold?: boolean;
}

/** Text in the app's font. `className` is for layout; the props set the type style. */
export function Text({
  size = 'base',
  color = 'foreground',
  isBold = false,
  className = '',
  ...textProps
}: TextProps) {
  const isScaleLimited = useContext(ScaleLimitContext);
  const fontClass = isBold ? 'font-bold' : 'font-regular';
  return (
    <NativeText
      className={`${fontClass} ${SIZE_CLASSES[size]} ${COLOR_CLASSES[color]} ${className}`}
      {...(isScaleLimited && LIMITED_SCALE_PROPS)}
      {...textProps}
    />
  );
}
