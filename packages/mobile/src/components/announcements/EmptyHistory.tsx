// What the history shows when it, or the chosen category, has no announcement.

import type { AnnouncementCategory } from '@vaivem/shared';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../common/EmptyState';
import { TILE_BY_CATEGORY } from './CategoryTile';

interface EmptyHistoryProps {
  category: AnnouncementCategory | undefined;
  onShowAll: () => void;
}

export function EmptyHistory({
  category,
  onShowAll,
}: EmptyHistoryProps): ReactElement {
  const { t } = useTranslation('announcements');
  if (!category) {
    return (
      <EmptyState
        icon={Megaphone}
        title={t('empty.title')}
        message={t('empty.message')}
      />
    );
  }
  return (
    <EmptyState
      {...TILE_BY_CATEGORY[category]}
      title={t(`emptyCategory.${category}`)}
      action={{ label: t('emptyCategory.action'), onPress: onShowAll }}
    />
  );
}
