import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { TextInput, View } from 'react-native';
import { Icon, IconButton, usePalette } from '../../../shared/ui';

interface SearchFieldProps {
  hasQuery: boolean;
  onChangeQuery: (query: string) => void;
}

/** Uncontrolled, because `value` breaks Japanese IME composition on iOS. */
export function SearchField({ hasQuery, onChangeQuery }: SearchFieldProps) {
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);

  function clearQuery() {
    inputRef.current?.clear();
    onChangeQuery('');
  }

  return (
    <View className="flex-row items-center gap-2 rounded-xl border border-outline bg-card pl-3">
      <Icon glyph={Search} />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label="用語を検索"
        placeholder="用語・読みで検索"
        placeholderTextColor={palette['muted-foreground']}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={onChangeQuery}
        className="min-h-12 min-w-0 flex-1 rounded-r-xl px-1 font-regular text-input text-foreground"
      />
      {hasQuery && (
        <IconButton icon={X} label="検索をクリア" onPress={clearQuery} />
      )}
    </View>
  );
}
