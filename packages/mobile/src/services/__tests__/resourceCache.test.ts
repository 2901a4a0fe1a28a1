import { QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import { loadPhoneStorage } from '../phoneStorage';
import { ResourceCache } from '../resourceCache';
import { ResponseArchive } from '../responseArchive';
import { applyTripUpdates, getBoardResource } from '../trips';
import { createMemoryStorage } from '../../../test/memoryStorage';

const boardResource = getBoardResource('outbound');
const counterResource = {
  key: ['counter'],
  schema: z.number(),
  fetch: ({ api }) => api.get(),
};

beforeEach(() => jest.useFakeTimers());

function buildTrip(version) {
  return { id: 'trip', lineId: 'line', direction: 'outbound', version };
}

async function createCache(storage = createMemoryStorage()) {
  const pendingResponses = [];
  const api = {
    get: () => new Promise(resolve => pendingResponses.push(resolve)),
  };
  const cache = new ResourceCache(
    api,
    new ResponseArchive(await loadPhoneStorage(storage))
  );
  const fetchResource = resource =>
    cache.queryClient.fetchQuery({
      ...cache.getQueryOptions(resource),
      staleTime: 0,
    });
  return { cache, pendingResponses, fetchResource };
}

test('a slow response does not undo an event that overtook it', async () => {
  const { cache, pendingResponses, fetchResource } = await createCache();
  const board = fetchResource(boardResource);

  applyTripUpdates(cache, [buildTrip(2)]);
  pendingResponses[0]({ items: [buildTrip(1)], nextDeparture: null });

  expect((await board).items).toEqual([buildTrip(2)]);
});

test('a late event does not undo a newer response', async () => {
  const { cache, pendingResponses, fetchResource } = await createCache();
  const board = fetchResource(boardResource);
  pendingResponses[0]({ items: [buildTrip(3)], nextDeparture: null });
  await board;

  applyTripUpdates(cache, [buildTrip(2)]);

  expect(cache.getData(boardResource).items).toEqual([buildTrip(3)]);
});

test("an older GET does not overwrite a write's response", async () => {
  const { cache, pendingResponses, fetchResource } = await createCache();
  cache.setData(counterResource, 1);
  fetchResource(counterResource).catch(() => {});

  cache.setData(counterResource, 2);
  pendingResponses[0](1);
  await jest.advanceTimersByTimeAsync(10);

  expect(cache.getData(counterResource)).toBe(2);
});

test('a patch does not advance the time of the last update', async () => {
  const { cache } = await createCache();
  const updatedAt = Date.now();
  cache.setData(counterResource, 1);
  jest.advanceTimersByTime(60_000);

  cache.patchData(counterResource.key, count => count + 1);

  expect(cache.listResponses(counterResource.key)).toEqual([
    { data: 2, updatedAt },
  ]);
});

test('live events do not postpone the refetch of the board', async () => {
  const { cache, pendingResponses } = await createCache();
  cache.setData(boardResource, { items: [], nextDeparture: null });
  const unsubscribe = new QueryObserver(
    cache.queryClient,
    cache.getQueryOptions(boardResource)
  ).subscribe(() => {});

  await jest.advanceTimersByTimeAsync(40_000);
  applyTripUpdates(cache, [buildTrip(1)]);
  await jest.advanceTimersByTimeAsync(19_000);
  expect(pendingResponses).toHaveLength(0);
  await jest.advanceTimersByTimeAsync(1000);

  expect(pendingResponses).toHaveLength(1);
  unsubscribe();
});

test('a response is read back after a restart', async () => {
  const storage = createMemoryStorage();
  (await createCache(storage)).cache.setData(counterResource, 7);
  jest.advanceTimersByTime(1000);

  expect((await createCache(storage)).cache.getData(counterResource)).toBe(7);
});

test("a stored response is never newer than the phone's clock", async () => {
  const storage = createMemoryStorage();
  (await createCache(storage)).cache.setData(counterResource, 7);
  jest.advanceTimersByTime(10_000);
  jest.setSystemTime(Date.now() - 3_600_000);
  const { cache } = await createCache(storage);

  cache.getData(counterResource);

  expect(cache.listResponses(counterResource.key)).toEqual([
    { data: 7, updatedAt: Date.now() },
  ]);
});

test('an entry that the phone cannot read is a cache miss', async () => {
  const storage = createMemoryStorage();
  (await createCache(storage)).cache.setData(counterResource, 7);
  jest.advanceTimersByTime(1000);
  storage.getItem = () =>
    Promise.reject(new Error('Row too big to fit into CursorWindow'));

  expect(
    (await createCache(storage)).cache.getData(counterResource)
  ).toBeUndefined();
});
