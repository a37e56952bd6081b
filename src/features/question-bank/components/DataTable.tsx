import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../shared/ui';
import { stripMarkup } from '../domain/markup/parseMarkup';
import type { StemTable } from '../domain/Question';
import { RichText } from './rich-text/RichText';

// Ignores the rounding of sizes to physical pixels.
const LAYOUT_TOLERANCE = 1;

// Moving a trailing unit such as （m） to a second line keeps the column narrow.
function breakBeforeUnit(header: string): string {
  return header.replace(/(.)(（[^（]+）)$/, '$1\n$2');
}

/** The tallest measured cell of each row. Heights only grow, so new content needs a new `key`. */
function useRowHeights() {
  const [rowHeights, setRowHeights] = useState<Record<number, number>>({});
  const growRow = (rowIndex: number, height: number) =>
    setRowHeights(heights =>
      height > (heights[rowIndex] ?? 0) + LAYOUT_TOLERANCE
        ? { ...heights, [rowIndex]: height }
        : heights,
    );
  return [rowHeights, growRow] as const;
}

/** Laid out by column, so each takes its widest cell's width and no value wraps. A wide table scrolls sideways. */
export function DataTable({ table }: { table: StemTable }) {
  const [rowHeights, growRow] = useRowHeights();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const rows = [table.headers.map(breakBeforeUnit), ...table.rows];
  const description = table.rows
    .map(row =>
      row
        .map((cell, index) => stripMarkup(`${table.headers[index]} ${cell}`))
        .join('、'),
    )
    .join('。');
  return (
    <View
      accessible
      aria-label={`表。${description}`}
      className="overflow-hidden rounded-xl border border-border bg-card"
    >
      <ScrollView
        aria-hidden
        horizontal
        persistentScrollbar
        onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
        onContentSizeChange={width => setContentWidth(width)}
        contentContainerClassName="grow"
      >
        {table.headers.map((header, columnIndex) => (
          <View
            key={header}
            className={`grow border-border ${
              columnIndex > 0 ? 'border-l' : 'border-l-0'
            }`}
          >
            {rows.map((row, rowIndex) => (
              <View
                key={rowIndex}
                onLayout={event =>
                  growRow(rowIndex, event.nativeEvent.layout.height)
                }
                style={{ minHeight: rowHeights[rowIndex] }}
                className={`items-center justify-center p-1 ${
                  rowIndex === 0 ? 'bg-muted' : 'border-t border-border'
                }`}
              >
                <RichText markup={row[columnIndex]} variant="detail" />
              </View>
            ))}
          </View>
        ))}
      </ScrollView>
      {contentWidth > viewportWidth + LAYOUT_TOLERANCE && (
        <Text
          size="xs"
          color="muted-foreground"
          className="bg-muted px-2 py-1 text-right"
        >
          表は横にスクロールできます
        </Text>
      )}
    </View>
  );
}
