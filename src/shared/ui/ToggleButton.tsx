import { Pressable } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface ToggleButtonProps {
  icon: IconGlyph;
  label: string;
  isOn: boolean;
  onPress: () => void;
}

/** A square on/off button that sits beside a footer's main button. */
export function ToggleButton({
  icon,
  label,
  isOn,
  onPress,
}: ToggleButtonProps) {
  const color = isOn ? 'warning' : 'muted-foreground';
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={onPress}
      className={`min-h-14 min-w-16 items-center justify-center rounded-xl border px-2 active:opacity-70 ${
        isOn ? 'border-warning bg-warning-surface' : 'border-border bg-card'
      }`}
    >
      <Icon glyph={icon} color={color} isFilled={isOn} />
      <Text size="xs" isBold color={color}>
        {label}
      </Text>
    </Pressable>
  );
}
