import { AppState } from 'react-native';
import { createForegroundStore } from '../infrastructure/createForegroundStore';

describe('createForegroundStore', () => {
  it('is false only for the background status', () => {
    const store = createForegroundStore();
    const [[, onChange]] = jest.mocked(AppState.addEventListener).mock.calls;

    const states = (['inactive', 'background', 'active'] as const).map(
      status => {
        onChange(status);
        return store.getState();
      },
    );

    expect(states).toEqual([true, false, true]);
  });
});
