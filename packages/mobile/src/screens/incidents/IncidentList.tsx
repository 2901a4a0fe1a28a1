// The rows of the Incidents tab. Unsent reports are listed even when the
// server's list cannot be loaded.

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/common/Divider';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { List } from '../../components/common/List';
import { PagingFooter } from '../../components/common/PagingFooter';
import { IncidentRow } from '../../components/incidents/IncidentRow';
import { NoticeWithAction } from '../../components/incidents/NoticeWithAction';
import {
  getIncidentStatus,
  type IncidentFilter,
  type ListedIncident,
} from '../../helpers/incidentList';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useIncidentList } from '../../hooks/incidents/useIncidentList';
import { useOutbox } from '../../hooks/incidents/useOutbox';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';

// A new report must push the rows down, not appear above the visible area.
const POSITION_KEEPING = { disabled: true };

function UnreadableReportsNotice(): ReactElement | null {
  const { t } = useTranslation('incidents');
  const { unreadableIds, discardReports } = useOutbox();
  if (unreadableIds.length === 0) return null;
  return (
    <NoticeWithAction
      role="alert"
      tone="warning"
      icon={TriangleAlert}
      message={t('list.unreadable', { count: unreadableIds.length })}
      action={{
        label: t('delivery.confirmDiscard'),
        onPress: () => discardReports(unreadableIds),
      }}
    />
  );
}

interface IncidentListProps {
  filter: IncidentFilter;
  /** Keeps the last row clear of the floating button. */
  bottomInset: number;
  onReport: () => void;
}

export function IncidentList({
  filter,
  bottomInset,
  onReport,
}: IncidentListProps): ReactElement {
  const { t } = useTranslation('incidents');
  const navigation = useNavigation();
  const { resource, rows, olderPageStatus, loadOlderPage, refreshList } =
    useIncidentList(filter);
  const pullToRefresh = usePullToRefresh(refreshList);
  const listRef = useRef<FlashListRef<ListedIncident>>(null);
  useScrollToTop(listRef);

  function openIncident(incident: ListedIncident): void {
    if (getIncidentStatus(incident) === 'rejected') {
      navigation.navigate('NewIncident', { reportId: incident.id });
    } else {
      navigation.navigate('IncidentDetail', { incidentId: incident.id });
    }
  }

  function renderFooter(): ReactElement | null {
    if (!resource.data) return <ResourcePlaceholder resource={resource} />;
    if (olderPageStatus !== 'none') {
      return <PagingFooter status={olderPageStatus} onRetry={loadOlderPage} />;
    }
    if (rows.length > 0) return null;
    if (filter === 'open') {
      return (
        <EmptyState
          icon={CircleCheck}
          tone="good"
          title={t('list.noneOpenTitle')}
          message={t('list.noneOpenMessage')}
        />
      );
    }
    return (
      <EmptyState
        icon={MessageSquareWarning}
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.emptyAction'), onPress: onReport }}
      />
    );
  }

  return (
    <List
      {...pullToRefresh}
      ref={listRef}
      data={rows}
      keyExtractor={incident => incident.id}
      renderItem={({ item }) => (
        <IncidentRow incident={item} onPress={() => openIncident(item)} />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={UnreadableReportsNotice}
      ListFooterComponent={renderFooter()}
      onEndReached={loadOlderPage}
      maintainVisibleContentPosition={POSITION_KEEPING}
      contentContainerStyle={[
        layoutStyles.gutter,
        { paddingBottom: bottomInset },
      ]}
    />
  );
}
