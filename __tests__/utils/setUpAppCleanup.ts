import { cleanupAsync } from '@testing-library/react-native';

/**
 * Call inside `describe`, so that it runs before Testing Library's own cleanup. That one yields
 * to the event loop before it unmounts, which lets the app's timers fire outside `act`.
 */
export function setUpAppCleanup(): void {
  afterEach(cleanupAsync);
}
