import { ChipGroup, Section } from '../../../shared/ui';

const LENGTH_OPTIONS = [
  { value: 10, label: '10問' },
  { value: 20, label: '20問' },
  { value: Infinity, label: 'すべて' },
];

interface SessionLengthSectionProps {
  maxCount: number;
  onChange: (maxCount: number) => void;
}

export function SessionLengthSection({
  maxCount,
  onChange,
}: SessionLengthSectionProps) {
  return (
    <Section title="問題数">
      <ChipGroup
        label="問題数"
        options={LENGTH_OPTIONS}
        value={maxCount}
        onChange={onChange}
      />
    </Section>
  );
}
