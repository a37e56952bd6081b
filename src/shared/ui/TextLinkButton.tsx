import { Pressable } from 'react-native';
import { Text } from './Text';

interface TextLinkButtonProps {
  label: string;
  onPress: () => void;
}

/** A low-emphasis action with a full-size touch target. */
export function TextLinkButton({ label, onPress }: TextLinkButtonProps) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-12 max-w-full justify-center px-2 active:opacity-70"
    >
      <Text size="sm" color="primary" className="text-center">
        {label}
      </Text>
    </Pressable>
  );
}
