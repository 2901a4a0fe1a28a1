// What the hooks report while the socket is down.

import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { MINUTE_MS } from '@vaivem/shared';
import { createStore } from 'zustand';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { buildLine } from '../../../test/timetableBuilders';
import { SessionContext } from '../../context/AppContext';
import { NetworkError } from '../../services/apiErrors';
import { linesResource } from '../../services/lines';
import { loadPhoneStorage } from '../../services/phoneStorage';
import { ResourceCache } from '../../services/resourceCache';
import { ResponseArchive } from '../../services/responseArchive';
import { ServerClock } from '../../services/serverClock';
import { saveReplyDraft } from '../../stores/incidentDrafts';
import { useUnsentReportCount } from '../incidents/useUnsentReportCount';
import { useStopVisits } from '../lines/useOwnStop';
import { useAlternatives } from '../trips/useAlternatives';

jest.mock('../../context/ClockContext', () => ({
  useClock: select => select(Date.now()),
}));

const STOP = { id: 'A-Luz', lineId: 'A', direction: 'outbound' };

beforeEach(() => jest.useFakeTimers());

async function createSession(api = {}) {
  const storage = await loadPhoneStorage(createMemoryStorage());
  return {
    app: {
      clock: new ServerClock(storage),
      deviceStore: createStore(() => ({})),
      capabilities: { device: { generateUuid: () => 'reply' } },
    },
    cache: new ResourceCache(api, new ResponseArchive(storage)),
    socket: { state: createStore(() => ({ status: 'offline' })) },
    signal: new AbortController().signal,
    unsentStorage: storage.openArea('unsent'),
  };
}

function renderInSession(session, useHook) {
  return renderHook(useHook, {
    wrapper: props => (
      <SessionContext value={session}>
        <QueryClientProvider {...props} client={session.cache.queryClient} />
      </SessionContext>
    ),
  }).result;
}

test("the next bus's schedule is refetched after a minute", async () => {
  const api = {
    get: jest.fn(async () => ({ items: [], stops: [], stopPatterns: [] })),
  };
  renderInSession(await createSession(api), () => useStopVisits(STOP));

  await act(() => jest.advanceTimersByTimeAsync(1.5 * MINUTE_MS));

  expect(api.get).toHaveBeenCalledTimes(2);
});

test('a failed request does not mean that there is no alternative', async () => {
  const session = await createSession({
    get: () => Promise.reject(new NetworkError()),
  });
  session.cache.setData(linesResource, [buildLine('A', ['Luz'])]);
  const result = renderInSession(session, () =>
    useAlternatives({ lineId: 'A', direction: 'outbound', homeDistrict: 'Luz' })
  );

  await act(() => jest.advanceTimersByTimeAsync(10));

  expect(result.current).toEqual({
    visits: [],
    isLoading: false,
    isConclusive: false,
  });
});

test("a reply's draft counts towards the sign-out warning", async () => {
  const session = await createSession();
  saveReplyDraft(session, 'incident', 'It happened again.');

  expect(renderInSession(session, useUnsentReportCount).current).toBe(1);
});
