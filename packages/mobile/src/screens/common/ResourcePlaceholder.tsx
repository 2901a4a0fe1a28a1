// What a screen shows while a resource has no data: a skeleton, or the failure.

import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common/EmptyState';
import { SkeletonList } from '../../components/common/SkeletonList';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import type { ResourceState } from '../../hooks/common/useResource';

interface ResourcePlaceholderProps {
  resource: Pick<ResourceState<unknown>, 'failure' | 'refetch'>;
  skeletonRowCount?: number;
}

export function ResourcePlaceholder({
  resource,
  skeletonRowCount,
}: ResourcePlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh(resource.refetch);

  if (resource.failure === null) {
    return <SkeletonList rowCount={skeletonRowCount} />;
  }
  if (resource.failure === 'notFound') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('notFound.title')}
        message={t('notFound.message')}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('loadFailed.title')}
      message={t('loadFailed.message')}
      action={{
        label: t('actions.retry'),
        onPress: onRefresh,
        isBusy: refreshing,
      }}
    />
  );
}
