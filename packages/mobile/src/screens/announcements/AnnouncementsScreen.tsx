// The Announcements tab: the category filter above the history.

import type { AnnouncementCategory } from '@vaivem/shared';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryFilter } from '../../components/announcements/CategoryFilter';
import { TabScreen } from '../common/TabScreen';
import { AnnouncementHistory } from './AnnouncementHistory';

export function AnnouncementsScreen(): ReactElement {
  const { t } = useTranslation();
  const [category, setCategory] = useState<AnnouncementCategory>();
  return (
    <TabScreen title={t('tabs.announcements')}>
      <CategoryFilter value={category} onChange={setCategory} />
      <AnnouncementHistory
        key={category}
        category={category}
        onShowAll={() => setCategory(undefined)}
      />
    </TabScreen>
  );
}
