// Stars a line, or removes its star with an offer to undo.

import type { Line } from '@vaivem/shared';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/common/Toast';
import { useSetFavorite } from '../../hooks/lines/useFavorites';

const UNDO_DURATION_MS = 5000;

export function useStarChange(): (line: Line, isStarred: boolean) => void {
  const { t } = useTranslation(['lines', 'common']);
  const setFavorite = useSetFavorite();

  return useCallback(
    (line, isStarred) => {
      setFavorite(line.id, isStarred);
      if (isStarred) return;
      showToast({
        message: t('removed', { code: line.code }),
        durationMs: UNDO_DURATION_MS,
        action: {
          label: t('common:actions.undo'),
          onPress: () => setFavorite(line.id, true),
        },
      });
    },
    [setFavorite, t]
  );
}
