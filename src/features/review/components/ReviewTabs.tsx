import { Pressable, View } from 'react-native';
import { Text } from '../../../shared/ui';
import type { ReviewTab } from '../hooks/useReviewList';

const TABS = [
  { tab: 'wrong', label: '間違えた問題' },
  { tab: 'saved', label: '保存した問題' },
] as const;

interface ReviewTabsProps {
  selectedTab: ReviewTab;
  countRows: (tab: ReviewTab) => number;
  onSelect: (tab: ReviewTab) => void;
}

export function ReviewTabs({
  selectedTab,
  countRows,
  onSelect,
}: ReviewTabsProps) {
  return (
    <View role="tablist" className="mx-4 flex-row">
      {TABS.map(({ tab, label }) => {
        const isSelected = tab === selectedTab;
        const title = `${label} ${countRows(tab)}`;
        return (
          <Pressable
            key={tab}
            role="tab"
            aria-label={`${title}問`}
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            className={`min-h-12 flex-1 justify-center border-b-2 px-1 active:opacity-70 ${
              isSelected ? 'border-primary' : 'border-border'
            }`}
          >
            <Text
              size="sm"
              isBold={isSelected}
              color={isSelected ? 'primary' : 'muted-foreground'}
              className="text-center"
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
