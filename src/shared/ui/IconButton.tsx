import { Pressable } from 'react-native';
import { Icon, type IconGlyph } from './Icon';

interface IconButtonProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled = false,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center rounded-full active:bg-muted"
    >
      <Icon
        glyph={icon}
        color={isDisabled ? 'border' : 'foreground'}
        size={24}
      />
    </Pressable>
  );
}
