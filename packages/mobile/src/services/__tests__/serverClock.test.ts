import { createMemoryStorage } from '../../../test/memoryStorage';
import { loadPhoneStorage } from '../phoneStorage';
import { ServerClock } from '../serverClock';

const PHONE_TIME = Date.parse('2027-01-08T08:00:00Z');
const SERVER_TIME = Date.parse('2027-01-08T08:40:00Z');

beforeEach(() => jest.useFakeTimers({ now: PHONE_TIME }));

async function createClock(storage = createMemoryStorage()) {
  return new ServerClock(await loadPhoneStorage(storage));
}

test('corrects a wrong phone clock, allowing for half the round trip', async () => {
  const clock = await createClock();
  clock.synchronize(SERVER_TIME, PHONE_TIME - 200);
  expect(clock.now()).toBe(SERVER_TIME + 100);
});

test('a slow response does not disturb an exact offset', async () => {
  const clock = await createClock();
  clock.synchronize(SERVER_TIME, PHONE_TIME);
  clock.synchronize(SERVER_TIME - 8000, PHONE_TIME - 9000);
  expect(clock.now()).toBe(SERVER_TIME);
});

test('a response that waited for the phone to be unlocked is ignored', async () => {
  const clock = await createClock();
  clock.synchronize(SERVER_TIME + 500, PHONE_TIME);
  const lockDurationMs = 13 * 60_000;
  jest.advanceTimersByTime(lockDurationMs);

  clock.synchronize(SERVER_TIME + 100, PHONE_TIME);

  expect(clock.now()).toBe(SERVER_TIME + 500 + lockDurationMs);
});

test('the offset survives a restart', async () => {
  const storage = createMemoryStorage();
  (await createClock(storage)).synchronize(SERVER_TIME, PHONE_TIME);
  expect((await createClock(storage)).now()).toBe(SERVER_TIME);
});
