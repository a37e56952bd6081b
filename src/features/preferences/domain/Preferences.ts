import type { LocalDate } from '../../../shared/domain/time';

export type TextSize = 'standard' | 'large' | 'extraLarge';

export interface Preferences {
  textSize: TextSize;
  isFuriganaOn: boolean;
  examDate?: LocalDate;
}

export const DEFAULT_PREFERENCES: Preferences = {
  textSize: 'standard',
  isFuriganaOn: false,
};

export const TEXT_SIZE_LABELS: Record<TextSize, string> = {
  standard: '標準',
  large: '大',
  extraLarge: '特大',
};
