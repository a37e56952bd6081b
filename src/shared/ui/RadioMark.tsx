import { View } from 'react-native';

export function RadioMark({ isSelected }: { isSelected: boolean }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${
        isSelected ? 'border-primary' : 'border-outline'
      }`}
    >
      {isSelected && <View className="h-3 w-3 rounded-full bg-primary" />}
    </View>
  );
}
