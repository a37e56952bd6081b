export { RateCache } from './application/RateCache';
export { AnswerRateCard } from './components/AnswerRateCard';
export { RateCacheProvider } from './hooks/useAnswerRate';
