// The one clock that ticks for the whole app, and the operator's UTC offsets.

import { SECOND_MS, type UtcOffset } from '@vaivem/shared';
import {
  createContext,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRequiredContext } from './useRequiredContext';

const TickContext = createContext<StoreApi<number> | null>(null);
const UtcOffsetsContext = createContext<readonly UtcOffset[] | null>(null);

interface ClockProviderProps {
  clock: { now(): number };
  isRunning: boolean;
  utcOffsets: readonly UtcOffset[];
  children: ReactNode;
}

export function ClockProvider({
  clock,
  isRunning,
  utcOffsets,
  children,
}: ClockProviderProps): ReactElement {
  const [tickStore] = useState(() => createStore(() => clock.now()));

  // A layout effect, so that the first frame after unlocking is already current.
  useLayoutEffect(() => {
    if (!isRunning) return;
    let timer: ReturnType<typeof setTimeout>;
    function publishTime(): void {
      const now = clock.now();
      tickStore.setState(now - (now % SECOND_MS));
      timer = setTimeout(publishTime, SECOND_MS - (now % SECOND_MS));
    }
    publishTime();
    return () => clearTimeout(timer);
  }, [clock, isRunning, tickStore]);

  return (
    <TickContext value={tickStore}>
      <UtcOffsetsContext value={utcOffsets}>{children}</UtcOffsetsContext>
    </TickContext>
  );
}

/**
 * Derives a value from the server's time each second. The component redraws
 * only when the result changes by shallow comparison, so `select` must not
 * build nested objects.
 */
export function useClock<Value>(select: (now: number) => Value): Value {
  return useStore(
    useRequiredContext(TickContext, 'TickContext'),
    useShallow(select)
  );
}

export function useUtcOffsets(): readonly UtcOffset[] {
  return useRequiredContext(UtcOffsetsContext, 'UtcOffsetsContext');
}
