import { ToastController } from '../application/ToastController';

function showUndoToast() {
  const controller = new ToastController();
  const onClose = jest.fn();
  const onPress = jest.fn();
  controller.showToast({
    message: '削除しました',
    action: { label: '元に戻す', onPress },
    onClose,
  });
  return { controller, onClose, onPress };
}

describe('ToastController', () => {
  it('closes the visible toast when another replaces it', () => {
    const { controller, onClose } = showUndoToast();

    controller.showError('失敗しました');

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(controller.visibleToast.getState()?.message).toBe('失敗しました');
  });

  it('runs the action once, and never onClose after it', () => {
    const { controller, onClose, onPress } = showUndoToast();

    controller.runAction();
    controller.runAction();
    controller.closeToast();

    expect(onPress).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });
});
