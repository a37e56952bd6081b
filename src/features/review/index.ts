export { ReviewListScreen } from './screens/ReviewListScreen';
export { ReviewStartScreen } from './screens/ReviewStartScreen';
