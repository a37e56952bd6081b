import { Store } from './Store';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
  /** Runs when the toast times out or is replaced, but not after its action. */
  onClose?: () => void;
}

/** Holds the one visible toast. */
export class ToastController {
  readonly visibleToast = new Store<Toast | undefined>(undefined);

  showToast = (toast: Toast): void => {
    this.closeToast();
    this.visibleToast.setState(toast);
  };

  showError = (message: string): void =>
    this.showToast({ message, isError: true });

  showWriteError = (): void =>
    this.showError(
      '保存できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    );

  closeToast = (): void => this.removeToast()?.onClose?.();

  runAction = (): void => this.removeToast()?.action?.onPress();

  private removeToast(): Toast | undefined {
    const toast = this.visibleToast.getState();
    this.visibleToast.setState(undefined);
    return toast;
  }
}
