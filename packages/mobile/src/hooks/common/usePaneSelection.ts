// The item shown in a tablet's detail pane. It starts as the list's first item
// and then stays, even when that item leaves the list or the tablet rotates.

import { useCallback, useState } from 'react';
import { useIsTwoPane } from './useIsTwoPane';

interface PaneSelection {
  /** Undefined in the one-pane layout. */
  selectedId: string | undefined;
  selectItem: (id: string) => void;
}

/** `openScreen` shows an item in the one-pane layout; a new `listKey` resets. */
export function usePaneSelection(
  firstId: string | undefined,
  openScreen: (id: string) => void,
  listKey: string = ''
): PaneSelection {
  const isTwoPane = useIsTwoPane();
  const [selection, setSelection] = useState({ listKey, id: firstId });
  if (selection.listKey !== listKey || (!selection.id && firstId)) {
    setSelection({ listKey, id: firstId });
  }

  const selectItem = useCallback(
    (id: string) => {
      setSelection({ listKey, id });
      if (!isTwoPane) openScreen(id);
    },
    [isTwoPane, listKey, openScreen]
  );
  return { selectedId: isTwoPane ? selection.id : undefined, selectItem };
}
