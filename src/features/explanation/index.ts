export { Explanation } from './components/Explanation';
