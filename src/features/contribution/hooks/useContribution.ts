import { createServiceContext } from '../../../shared/context/createServiceContext';
import type { ContributionService } from '../application/ContributionService';

export const [ContributionProvider, useContribution] =
  createServiceContext<ContributionService>('Contribution');
