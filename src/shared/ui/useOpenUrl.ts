import { Linking } from 'react-native';
import { useToast } from './Toast';

/** Returns a function that opens a URL outside the app and shows a toast on failure. */
export function useOpenUrl(): (url: string) => void {
  const { showError } = useToast();
  return url => {
    Linking.openURL(url).catch(() => showError('ページを開けませんでした。'));
  };
}
