import { randomUUID } from 'node:crypto';
import { act, renderHookAsync } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { DEFAULT_CROP } from '@/domain/photo';
import { deviceServices } from '@/services/device/deviceServices';
import { loadSession } from '@/stores/session';
import { buildPublishedEvent } from '@/tests/support/builders';
import { useEventEdits } from './useEventEdits';
import { SessionContext } from './useSession';

const EVENT = buildPublishedEvent({ location: 'Home' });

/** Each call is a new launch of the app, which shares only AsyncStorage with earlier ones. */
async function renderEdits(event = EVENT) {
  const session = await loadSession('dana', deviceServices, new AbortController().signal);
  return renderHookAsync(() => useEventEdits(event), {
    wrapper: ({ children }) => <SessionContext value={session}>{children}</SessionContext>,
  });
}

describe('the unsaved edits of a sent event', () => {
  let firstLaunch;

  beforeEach(async () => {
    AppState.currentState = 'active';
    firstLaunch = await renderEdits();
    const photo = { key: randomUUID(), width: 400, height: 300, crop: DEFAULT_CROP };
    await act(async () => firstLaunch.result.current.applyChanges({ location: 'Elm Park', photo }));
  });

  it('are restored without the photo after the process is killed', async () => {
    const { result } = await renderEdits();

    expect(result.current.content).toMatchObject({ location: 'Elm Park', photo: null });
  });

  it('are restored after the system unmounts the editor in the background', async () => {
    AppState.currentState = 'background';
    await firstLaunch.unmountAsync();

    const { result } = await renderEdits();

    expect(result.current.content.location).toBe('Elm Park');
  });

  it('conflict with a change that another host made before they were restored', async () => {
    const { result } = await renderEdits({ ...EVENT, location: 'The pool' });

    expect(result.current.conflictingBase).toEqual({ location: 'Home' });
  });

  it('are discarded when the host closes the editor', async () => {
    await firstLaunch.unmountAsync();

    const { result } = await renderEdits();

    expect(result.current.content.location).toBe('Home');
  });
});
