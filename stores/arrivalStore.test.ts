import { randomUUID } from 'node:crypto';
import { addDuration, DAY_MS, MINUTE_MS } from '@/domain/primitives';
import { RefusalError } from '@/domain/refusal';
import { createStorage } from '@/services/device/storage';
import { setPhoneClock } from '@/tests/support/app/phone';
import { TEST_NOW } from '@/tests/support/builders';
import { listPendingMarks, loadArrivalStore, wasPendingAt } from './arrivalStore';

const eventId = randomUUID();
const [AISHA, BEN] = [1, 2].map(() => ({ eventId, guestId: randomUUID(), arrivedAt: TEST_NOW }));

/** Each call is a new launch of the app, which shares only AsyncStorage with earlier ones. */
async function loadStore(...newMarks: (typeof AISHA)[]) {
  const callFunction = jest.fn().mockResolvedValue(null);
  const store = await loadArrivalStore(createStorage('users/dana'), callFunction);
  const { addMark, uploadMarks } = store.getState();
  for (const mark of newMarks) await addMark(mark);
  return {
    callFunction,
    addMark,
    uploadMarks,
    getMarks: () => store.getState().marks,
    getPendingMarks: () => listPendingMarks(store.getState().marks),
  };
}

describe('a pending mark', () => {
  it('outlasts a restart a week later', async () => {
    setPhoneClock(TEST_NOW);
    await loadStore(AISHA);
    setPhoneClock(addDuration(TEST_NOW, 7 * DAY_MS));

    expect((await loadStore()).getPendingMarks()).toMatchObject([AISHA]);
  });

  it('is replaced by a later mark of the same guest', async () => {
    const { getMarks } = await loadStore(AISHA, BEN, { ...AISHA, arrivedAt: null });

    expect(getMarks()).toMatchObject([BEN, { ...AISHA, arrivedAt: null }]);
  });

  it('is sent once by two simultaneous uploads', async () => {
    const { uploadMarks, callFunction } = await loadStore(AISHA);

    await Promise.all([uploadMarks(), uploadMarks()]);

    expect(callFunction.mock.calls).toEqual([
      ['updateGuests', { action: 'markArrival', ...AISHA }],
    ]);
  });

  it('stays pending when its request fails', async () => {
    const { uploadMarks, callFunction, getPendingMarks } = await loadStore(AISHA, BEN);
    callFunction
      .mockResolvedValueOnce(null)
      .mockRejectedValueOnce(new Error('Network request failed'));

    await uploadMarks();

    expect(getPendingMarks()).toMatchObject([BEN]);
  });

  it.each(['eventNotFound', 'guestNotFound'])(
    'does not block later marks when it is refused with %s',
    async (reason) => {
      const { uploadMarks, callFunction, getPendingMarks } = await loadStore(AISHA, BEN);
      callFunction.mockRejectedValueOnce(new RefusalError({ reason }));

      await uploadMarks();

      expect(getPendingMarks()).toEqual([]);
    },
  );

  it('stays pending when it is undone during its request', async () => {
    const { addMark, uploadMarks, callFunction, getPendingMarks } = await loadStore(AISHA);
    callFunction.mockImplementationOnce(() => addMark({ ...AISHA, arrivedAt: null }));

    await uploadMarks();

    expect(getPendingMarks()).toMatchObject([{ ...AISHA, arrivedAt: null }]);
  });
});

describe('an uploaded mark', () => {
  beforeEach(async () => {
    setPhoneClock(TEST_NOW);
    await (await loadStore(AISHA)).uploadMarks();
  });

  it.each([
    [-MINUTE_MS, true],
    [MINUTE_MS, false],
  ])('overrides a guest list received %d ms from the upload: %s', async (offsetMs, expected) => {
    const [mark] = (await loadStore()).getMarks();

    expect(wasPendingAt(mark, addDuration(TEST_NOW, offsetMs))).toBe(expected);
  });

  it('is dropped at a restart two days later', async () => {
    setPhoneClock(addDuration(TEST_NOW, 2 * DAY_MS));

    expect((await loadStore()).getMarks()).toEqual([]);
  });
});
