import { useDeferredValue, useMemo, useState } from 'react';
import { useGlossary } from './useGlossary';

export function useGlossarySections() {
  const glossary = useGlossary();
  const [typedQuery, setQuery] = useState('');
  const [selectedRowLabel, selectRow] = useState<string>();
  const query = useDeferredValue(typedQuery.trim());
  const rows = glossary.listKanaRows();

  const sections = useMemo(() => {
    if (query === '') {
      return rows
        .filter(row => !selectedRowLabel || row.label === selectedRowLabel)
        .map(row => ({ title: `${row.label}行`, data: row.terms }));
    }
    const terms = glossary.searchTerms(query);
    return terms.length === 0
      ? []
      : [{ title: `検索結果 ${terms.length}件`, data: terms }];
  }, [glossary, query, rows, selectedRowLabel]);

  return {
    sections,
    query,
    setQuery,
    selectedRowLabel,
    selectRow,
    rowOptions: [
      { value: undefined, label: 'すべて' },
      ...rows.map(({ label }) => ({ value: label, label })),
    ],
  };
}
