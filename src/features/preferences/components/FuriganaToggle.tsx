import { Pressable, View } from 'react-native';
import { Text } from '../../../shared/ui';
import { usePreferences, useUpdatePreferences } from '../hooks/usePreferences';

/** The compact furigana switch for the header of a question screen. */
export function FuriganaToggle() {
  const { isFuriganaOn } = usePreferences();
  const updatePreferences = useUpdatePreferences();
  return (
    <Pressable
      role="switch"
      aria-label="ふりがな"
      aria-checked={isFuriganaOn}
      onPress={() => updatePreferences({ isFuriganaOn: !isFuriganaOn })}
      className="min-h-12 justify-center px-2 active:opacity-70"
    >
      <View
        className={`rounded-full border px-2.5 py-1.5 ${
          isFuriganaOn ? 'border-primary bg-primary' : 'border-outline bg-card'
        }`}
      >
        <Text
          size="xs"
          isBold={isFuriganaOn}
          color={isFuriganaOn ? 'primary-foreground' : 'muted-foreground'}
        >
          ふりがな
        </Text>
      </View>
    </Pressable>
  );
}
