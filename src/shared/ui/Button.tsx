import { ActivityIndicator, Pressable } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { usePalette } from './theme/usePalette';

const VARIANTS = {
  primary: {
    classes: 'border-primary bg-primary',
    color: 'primary-foreground',
  },
  secondary: { classes: 'border-border bg-card', color: 'primary' },
  destructive: {
    classes: 'border-destructive bg-destructive',
    color: 'primary-foreground',
  },
  text: { classes: 'border-transparent bg-transparent', color: 'primary' },
} as const;

const DISABLED_VARIANT = {
  classes: 'border-muted bg-muted',
  color: 'muted-foreground',
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconGlyph;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  className = '',
}: ButtonProps) {
  const palette = usePalette();
  const { classes, color } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center justify-center gap-2 rounded-xl border px-3 py-2 active:opacity-70 ${classes} ${className}`}
    >
      {isBusy && <ActivityIndicator color={palette[color]} />}
      {icon && !isBusy && <Icon glyph={icon} color={color} />}
      <Text isBold color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
