import type { Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Section } from './Section';
import { Text } from './Text';
import { usePalette } from './theme/usePalette';

// `value` and `maxLength` break Japanese IME composition on iOS.
interface TextFieldProps extends Omit<TextInputProps, 'value' | 'maxLength'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  ...inputProps
}: TextFieldProps) {
  const palette = usePalette();
  useAnnouncement(errorMessage);
  return (
    <Section title={label}>
      <TextInput
        aria-label={label}
        placeholderTextColor={palette['muted-foreground']}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-card px-4 py-3 font-regular text-foreground ${
          inputProps.multiline ? 'h-44 text-base' : 'min-h-14 text-input'
        } ${errorMessage ? 'border-destructive' : 'border-outline'}`}
        {...inputProps}
      />
      <View className="px-1">
        {errorMessage !== undefined && (
          <Text role="alert" size="sm" color="destructive">
            {errorMessage}
          </Text>
        )}
        <Text size="xs" color="muted-foreground">
          {hint}
        </Text>
      </View>
    </Section>
  );
}
