// The state of opening a slip: its format is detected, then a viewer loads it.

import { SECOND_MS } from '@vaivem/shared';
import { useEffect, useState } from 'react';
import { detectSlipFormat, type SlipFormat } from '../../services/slips';

// The viewers can wait indefinitely on a connection that has gone silent.
const VIEWER_TIMEOUT_MS = 45 * SECOND_MS;

type SlipState =
  | { phase: 'detecting' | 'failed'; format?: undefined }
  | { phase: 'loading' | 'loaded'; format: SlipFormat };

interface SlipLoading {
  state: SlipState;
  markLoaded: () => void;
  markFailed: () => void;
  retryLoading: () => void;
}

/** The calling component must be keyed by `url`. */
export function useSlipLoading(url: string): SlipLoading {
  const [state, setState] = useState<SlipState>({ phase: 'detecting' });

  useEffect(() => {
    if (state.phase !== 'detecting') return;
    const controller = new AbortController();
    detectSlipFormat(url, controller.signal).then(
      format => setState({ phase: 'loading', format }),
      () => {
        if (!controller.signal.aborted) setState({ phase: 'failed' });
      }
    );
    return () => controller.abort();
  }, [state.phase, url]);

  useEffect(() => {
    if (state.phase !== 'loading') return;
    const timer = setTimeout(
      () => setState({ phase: 'failed' }),
      VIEWER_TIMEOUT_MS
    );
    return () => clearTimeout(timer);
  }, [state.phase]);

  return {
    state,
    markLoaded: () =>
      setState(current =>
        current.phase === 'loading' ? { ...current, phase: 'loaded' } : current
      ),
    markFailed: () => setState({ phase: 'failed' }),
    retryLoading: () => setState({ phase: 'detecting' }),
  };
}
