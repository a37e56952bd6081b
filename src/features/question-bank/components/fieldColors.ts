import type { ColorToken } from '../../../shared/ui';
import type { Field } from '../domain/taxonomy';

export const FIELD_COLORS: Record<Field, ColorToken> = {
  generalCivil: 'chart-1',
  specialisedCivil: 'chart-2',
  regulations: 'chart-3',
  commonEngineering: 'chart-4',
  constructionManagement: 'chart-5',
};
