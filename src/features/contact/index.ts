export { ContactService } from './application/ContactService';
export { ContactProvider } from './hooks/useContactForm';
export { ContactScreen } from './screens/ContactScreen';
