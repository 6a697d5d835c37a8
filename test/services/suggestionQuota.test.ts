import { createWriteQueue } from '../../src/services/storage/writeQueue';
import { createSuggestionQuota } from '../../src/services/suggestionQuota';
import { createMemoryStorage } from '../support/fakeServices';

const HOUR_MS = 3_600_000;
const QUOTA_ERROR = 'Quota of 10 requests per hour exceeded';

const answerRequest = async () => 'answer';

/** Starts the app's quota on `storage` and makes `answeredCount` requests. */
async function launchQuota(storage = createMemoryStorage(), answeredCount = 0) {
  const writeQueue = createWriteQueue();
  const quota = createSuggestionQuota(storage, writeQueue);
  await quota.load();
  for (let index = 0; index < answeredCount; index++) await quota.runRequest(answerRequest);
  await writeQueue.flush();
  return { ...quota, flush: writeQueue.flush };
}

beforeEach(() => jest.useFakeTimers());

test('the eleventh request in an hour is not sent', async () => {
  const quota = await launchQuota(createMemoryStorage(), 10);
  const sendRequest = jest.fn();
  await expect(quota.runRequest(sendRequest)).rejects.toThrow(QUOTA_ERROR);
  expect(sendRequest).not.toHaveBeenCalled();
});

test('the count persists across a restart', async () => {
  const storage = createMemoryStorage();
  await launchQuota(storage, 10);
  expect((await launchQuota(storage)).getBlockedUntil()).toBe(Date.now() + HOUR_MS);
});

test('a request is allowed an hour later', async () => {
  const quota = await launchQuota(createMemoryStorage(), 10);
  jest.advanceTimersByTime(HOUR_MS);
  expect(await quota.runRequest(answerRequest)).toBe('answer');
});

test('unanswered requests are not counted', async () => {
  const quota = await launchQuota();
  for (let index = 0; index < 12; index++) {
    await expect(quota.runRequest(() => Promise.reject(new Error('Refused')))).rejects.toThrow(
      'Refused',
    );
  }
  expect(quota.getBlockedUntil()).toBeNull();
});

test('a pending request holds its share of the quota', async () => {
  const quota = await launchQuota(createMemoryStorage(), 9);
  void quota.runRequest(() => new Promise(() => {}));
  await expect(quota.runRequest(answerRequest)).rejects.toThrow(QUOTA_ERROR);
});

test('setting the clock back grants no requests', async () => {
  const quota = await launchQuota(createMemoryStorage(), 10);
  jest.setSystemTime(Date.now() - 24 * HOUR_MS);
  await expect(quota.runRequest(answerRequest)).rejects.toThrow(QUOTA_ERROR);
});

test('setting the clock back blocks for one hour only, across a restart', async () => {
  const storage = createMemoryStorage();
  const quota = await launchQuota(storage, 10);
  jest.setSystemTime(Date.now() - 24 * HOUR_MS);
  expect(quota.getBlockedUntil()).toBe(Date.now() + HOUR_MS);
  await quota.flush();
  jest.advanceTimersByTime(HOUR_MS);
  expect((await launchQuota(storage)).getBlockedUntil()).toBeNull();
});

describe('with nine stored requests in a row that is unreadable at launch', () => {
  let storage;
  let quota;
  beforeEach(async () => {
    storage = createMemoryStorage();
    await launchQuota(storage, 9);
    jest.spyOn(storage, 'getItem').mockRejectedValue(new Error('Storage is busy'));
    quota = await launchQuota(storage);
  });

  test('the row is not overwritten', async () => {
    await quota.runRequest(answerRequest);
    await quota.flush();
    expect(JSON.parse(storage.rows.get('suggestionQuota')).requestTimes).toHaveLength(9);
  });

  test('they count once the row can be read', async () => {
    storage.getItem.mockRestore();
    await quota.runRequest(answerRequest);
    await quota.flush();
    expect(quota.getBlockedUntil()).toBe(Date.now() + HOUR_MS);
  });
});
