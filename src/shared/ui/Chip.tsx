import { Pressable, View } from 'react-native';
import { Text } from './Text';

interface ChipProps {
  label: string;
  count?: number;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, count, role, isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={isSelected}
      aria-label={count === undefined ? label : `${label} ${count}問`}
      onPress={onPress}
      className={`min-h-12 min-w-12 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-full border px-3 py-2 active:opacity-70 ${
        isSelected ? 'border-primary bg-primary' : 'border-border bg-card'
      }`}
    >
      <Text
        size="sm"
        isBold
        color={isSelected ? 'primary-foreground' : 'foreground'}
        className="shrink"
      >
        {label}
      </Text>
      {count !== undefined && (
        <Text
          size="sm"
          color={isSelected ? 'primary-foreground' : 'muted-foreground'}
        >
          {count}
        </Text>
      )}
    </Pressable>
  );
}

interface ChipOption<Value> {
  value: Value;
  label: string;
  count?: number;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Chips of which exactly one is selected. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          count={option.count}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}
