// The announcements of one category, or of all, under Today and Earlier.

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import type { Announcement, AnnouncementCategory } from '@vaivem/shared';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AnnouncementRow } from '../../components/announcements/AnnouncementRow';
import { EmptyHistory } from '../../components/announcements/EmptyHistory';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { layoutStyles } from '../../components/common/layoutStyles';
import { List } from '../../components/common/List';
import { PagingFooter } from '../../components/common/PagingFooter';
import { SectionHeader } from '../../components/common/SectionHeader';
import { showToast } from '../../components/common/Toast';
import { useAnnouncementHistory } from '../../hooks/announcements/useAnnouncementHistory';
import { useAnnouncementReads } from '../../hooks/announcements/useAnnouncementReads';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import { sizes, spacing } from '../../theme/tokens';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';

interface AnnouncementHistoryProps {
  category: AnnouncementCategory | undefined;
  onShowAll: () => void;
}

export function AnnouncementHistory({
  category,
  onShowAll,
}: AnnouncementHistoryProps): ReactElement {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const { formatOtherDay } = useTimeFormat();
  const history = useAnnouncementHistory(category);
  const { unreadCount, isUnread, markAllRead } = useAnnouncementReads();
  const pullToRefresh = usePullToRefresh(history.refetch);
  const listRef = useRef<FlashListRef<Announcement>>(null);
  useScrollToTop(listRef);

  const announcements = history.data;
  if (!announcements) {
    return (
      <View style={layoutStyles.gutter}>
        <ResourcePlaceholder resource={history} />
      </View>
    );
  }

  function getSectionTitle({ publishedAt }: Announcement): string {
    return t(
      formatOtherDay(publishedAt) ? 'sections.earlier' : 'sections.today'
    );
  }

  function renderFirstHeader(announcement: Announcement): ReactElement {
    // Under a filter, the button would also mark what is not listed.
    const action = !category && unreadCount > 0 && (
      <Button
        variant="plain"
        label={t('markAllRead')}
        onPress={() => {
          markAllRead();
          showToast({ message: t('markedAllRead') });
        }}
      />
    );
    return (
      <SectionHeader
        title={getSectionTitle(announcement)}
        action={action}
        style={styles.header}
      />
    );
  }

  function renderSeparator(
    previous: Announcement,
    next: Announcement
  ): ReactElement {
    const title = getSectionTitle(next);
    if (title === getSectionTitle(previous)) return <Divider />;
    return <SectionHeader title={title} style={styles.header} />;
  }

  return (
    <>
      <StaleBanner resource={history} style={styles.staleBanner} />
      <List
        {...pullToRefresh}
        ref={listRef}
        data={announcements}
        keyExtractor={announcement => announcement.id}
        renderItem={({ item, index }) => {
          const previousItem = announcements[index - 1];
          return (
            <>
              {previousItem && renderSeparator(previousItem, item)}
              <AnnouncementRow
                announcement={item}
                isUnread={isUnread(item)}
                onPress={() =>
                  navigation.navigate('AnnouncementDetail', {
                    announcementId: item.id,
                  })
                }
              />
            </>
          );
        }}
        ListHeaderComponent={
          announcements[0] && renderFirstHeader(announcements[0])
        }
        ListEmptyComponent={
          <EmptyHistory category={category} onShowAll={onShowAll} />
        }
        ListFooterComponent={
          <PagingFooter
            status={history.olderPageStatus}
            onRetry={history.loadOlderPage}
          />
        }
        onEndReached={history.loadOlderPage}
        // Otherwise a new announcement is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  // As high with the button as without it, so that no row moves when it leaves.
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  staleBanner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
