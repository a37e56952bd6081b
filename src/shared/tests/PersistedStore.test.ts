import { InMemoryKeyValueStore } from '../../../__tests__/utils/InMemoryKeyValueStore';
import { PersistedStore } from '../application/PersistedStore';

function openCounter(keyValueStore: InMemoryKeyValueStore) {
  return PersistedStore.open(keyValueStore, 'counter', 0);
}

const incrementCount = (count: number) => count + 1;

describe('PersistedStore', () => {
  it('uses the initial state for an absent key, without storing it', async () => {
    const keyValueStore = new InMemoryKeyValueStore();

    expect((await openCounter(keyValueStore)).getState()).toBe(0);
    expect(keyValueStore.values.size).toBe(0);
  });

  it('stores every one of several concurrent updates', async () => {
    const keyValueStore = new InMemoryKeyValueStore();
    const store = await openCounter(keyValueStore);

    await Promise.all([1, 2, 3].map(() => store.updateState(incrementCount)));

    expect((await openCounter(keyValueStore)).getState()).toBe(3);
  });

  it('publishes only the states that were written', async () => {
    const keyValueStore = new InMemoryKeyValueStore();
    const store = await openCounter(keyValueStore);
    const publishedStates: number[] = [];
    store.subscribe(() => publishedStates.push(store.getState()));

    keyValueStore.remainingWriteCount = 0;
    await expect(store.updateState(() => 100)).rejects.toThrow('write failure');
    keyValueStore.remainingWriteCount = Infinity;
    await store.updateState(incrementCount);

    expect(publishedStates).toEqual([1]);
  });

  it('rejects a value that is not JSON', async () => {
    const keyValueStore = new InMemoryKeyValueStore({ counter: '{"form' });

    await expect(openCounter(keyValueStore)).rejects.toThrow(SyntaxError);
  });

  it('rejects another format version, and names the key and both versions', async () => {
    const keyValueStore = new InMemoryKeyValueStore({
      counter: '{"formatVersion":2,"state":7}',
    });

    await expect(openCounter(keyValueStore)).rejects.toThrow(
      'Key "counter" has formatVersion 2; expected 1',
    );
  });
});
