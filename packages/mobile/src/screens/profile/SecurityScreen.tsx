// The passenger's sessions, and their rights over their data.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import { ScrollContent } from '../../components/common/ScrollContent';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useSessionList } from '../../hooks/profile/useSessionList';
import { DetailScreen } from '../common/DetailScreen';
import { StaleBanner } from '../common/StaleBanner';
import { DataSection } from './DataSection';
import { SessionsSection } from './SessionsSection';

export function SecurityScreen(): ReactElement {
  const { t } = useTranslation('security');
  const sessions = useSessionList();
  const pullToRefresh = usePullToRefresh(sessions.refetch);

  return (
    <DetailScreen title={t('title')}>
      <ScrollContent refreshControl={<RefreshControl {...pullToRefresh} />}>
        <StaleBanner resource={sessions} />
        <SessionsSection />
        <DataSection />
      </ScrollContent>
    </DetailScreen>
  );
}
