import { memo } from 'react';
import { ScrollView, SectionList, View } from 'react-native';
import {
  Card,
  ChipGroup,
  COLUMN_CLASSES,
  EmptyState,
  KeyboardAvoidingScreen,
  StackHeader,
  Text,
} from '../../../shared/ui';
import { SearchField } from '../components/SearchField';
import type { GlossaryTerm } from '../domain/GlossaryTerm';
import { useGlossarySections } from '../hooks/useGlossarySections';

const TermCard = memo(({ term }: { term: GlossaryTerm }) => (
  <View className={`${COLUMN_CLASSES} px-4 pb-2`}>
    <Card accessible className="gap-1">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text isBold className="max-w-full">
          {term.term}
        </Text>
        <Text size="xs" color="muted-foreground" className="max-w-full">
          {term.reading}
        </Text>
      </View>
      <Text size="sm">{term.definition}</Text>
    </Card>
  </View>
));

function SectionHeader({ title }: { title: string }) {
  return (
    <View className={`${COLUMN_CLASSES} bg-background px-5 py-2`}>
      <Text role="heading" size="sm" isBold color="muted-foreground">
        {title}
      </Text>
    </View>
  );
}

export function GlossaryScreen() {
  const { sections, query, setQuery, rowOptions, selectedRowLabel, selectRow } =
    useGlossarySections();
  return (
    <KeyboardAvoidingScreen
      header={
        <View className="gap-2 pb-1">
          <StackHeader title="用語集" />
          <View className="px-4">
            <SearchField hasQuery={query !== ''} onChangeQuery={setQuery} />
          </View>
          {query === '' && (
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-4"
            >
              <ChipGroup
                label="五十音で絞り込む"
                options={rowOptions}
                value={selectedRowLabel}
                onChange={selectRow}
              />
            </ScrollView>
          )}
        </View>
      }
    >
      <SectionList
        // A new list starts at its top.
        key={query || selectedRowLabel}
        sections={sections}
        keyExtractor={term => term.id}
        initialNumToRender={8}
        windowSize={7}
        stickySectionHeadersEnabled
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <TermCard term={item} />}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} />
        )}
        ListEmptyComponent={
          <EmptyState
            expression="thinking"
            title="用語が見つかりません"
            message="ひらがなや、短い言葉でも探せます。"
          />
        }
      />
    </KeyboardAvoidingScreen>
  );
}
