import { act, renderHookAsync } from '@testing-library/react-native';
import { z } from 'zod';
import { deviceServices } from '@/services/device/deviceServices';
import type { Query, QueryObserver } from '@/services/query';
import { setIsOnline } from '@/stores/connectivityStore';
import { loadSession } from '@/stores/session';
import { useQuery } from './useQuery';
import { SessionContext } from './useSession';

/** Each call is a new launch of the app, which shares only AsyncStorage with earlier ones. */
async function renderQuery(userId = 'dana') {
  const observers = new Set<QueryObserver<string>>();
  const query: Query<string> = {
    cacheKey: 'greeting',
    schema: z.string(),
    subscribe(observer) {
      observers.add(observer);
      return () => observers.delete(observer);
    },
  };
  const session = await loadSession(userId, deviceServices, new AbortController().signal);
  const hook = await renderHookAsync((isActive) => useQuery(query, isActive), {
    initialProps: true,
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
  const notifyObservers = (notify: (observer: QueryObserver<string>) => void) =>
    act(async () => observers.forEach(notify));
  return { ...hook, observers, notifyObservers };
}

async function renderLiveQuery() {
  const hook = await renderQuery();
  await hook.notifyObservers(({ onData }) => onData('Hello'));
  return hook;
}

beforeEach(() => setIsOnline(true));

describe('useQuery', () => {
  it('has no data and no problem while it loads', async () => {
    const { result } = await renderQuery();

    expect(result.current).toMatchObject({ data: undefined, isLive: false, problem: null });
  });

  it('is live once data arrives', async () => {
    const { result } = await renderLiveQuery();

    expect(result.current).toMatchObject({ data: 'Hello', isLive: true, problem: null });
  });

  it.each([
    ['offline', 'onDisconnect'],
    ['failed', 'onError'],
  ] as const)('keeps its data and reports "%s" after %s', async (problem, callbackName) => {
    const { result, notifyObservers } = await renderLiveQuery();

    await notifyObservers((observer) => observer[callbackName](new Error('Unavailable')));

    expect(result.current).toMatchObject({ data: 'Hello', isLive: false, problem });
  });

  it('loads again on a retry after a failure', async () => {
    const { result, observers, notifyObservers } = await renderQuery();
    await notifyObservers(({ onError }) => onError(new Error('Unavailable')));
    observers.clear();

    act(() => result.current.retry());

    expect(result.current.problem).toBeNull();
    expect(observers.size).toBe(1);
  });

  it('returns the stored data with its original time after an offline restart', async () => {
    const firstLaunch = await renderLiveQuery();
    const { receivedAt } = firstLaunch.result.current;
    await firstLaunch.unmountAsync();
    setIsOnline(false);

    const { result } = await renderQuery();

    expect(result.current).toMatchObject({ data: 'Hello', receivedAt, problem: 'offline' });
  });

  it('does not return the stored data of another user', async () => {
    await renderLiveQuery();

    const { result } = await renderQuery('sam');

    expect(result.current.data).toBeUndefined();
  });

  it('subscribes when the phone comes online', async () => {
    setIsOnline(false);
    const { observers } = await renderQuery();

    act(() => setIsOnline(true));

    expect(observers.size).toBe(1);
  });

  it('unsubscribes when it becomes inactive', async () => {
    const { observers, rerenderAsync } = await renderLiveQuery();

    await rerenderAsync(false);

    expect(observers.size).toBe(0);
  });
});
