import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { COLUMN_CLASSES } from './Screen';

interface CardListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderRow: (item: Item, index: number) => ReactNode;
  /** Scrolls with the rows. */
  header?: ReactNode;
  emptyState?: ReactElement;
}

/** The virtualised form of `ListCard`, as the scrolling body of a `Screen`. */
export function CardList<Item>({
  items,
  getKey,
  renderRow,
  header,
  emptyState,
}: CardListProps<Item>) {
  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      initialNumToRender={8}
      windowSize={7}
      contentContainerClassName={`${COLUMN_CLASSES} grow px-4 pb-6`}
      ListHeaderComponent={<View className="gap-4 py-2">{header}</View>}
      ListEmptyComponent={emptyState}
      renderItem={({ item, index }) => (
        <View
          className={`overflow-hidden border-x border-b border-border bg-card ${
            index === 0 ? 'rounded-t-xl border-t' : ''
          } ${index === items.length - 1 ? 'rounded-b-xl' : ''}`}
        >
          {renderRow(item, index)}
        </View>
      )}
    />
  );
}
