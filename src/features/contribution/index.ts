export { ContributionService } from './application/ContributionService';
export { ContributionSection } from './components/ContributionSection';
export { ContributionProvider, useContribution } from './hooks/useContribution';
