// The Lines tab: search, stars and, on tablets, the selected line beside the list.

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { createSearchMatcher } from '@vaivem/shared';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { SearchField } from '../../components/common/SearchField';
import { LineList, type LineListItem } from '../../components/lines/LineList';
import { usePaneSelection } from '../../hooks/common/usePaneSelection';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useFavoriteLineIds } from '../../hooks/lines/useFavorites';
import { useLines } from '../../hooks/lines/useLines';
import { spacing } from '../../theme/tokens';
import { PushOffer } from '../announcements/PushOffer';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { TabScreen } from '../common/TabScreen';
import { LinePane } from './LinePane';
import { LineStar } from './LineStar';
import { useStarChange } from './useStarChange';

export function LinesScreen(): ReactElement {
  const { t } = useTranslation(['lines', 'common']);
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<LineListItem>>(null);
  useScrollToTop(listRef);

  const lines = useLines();
  const favoriteLineIds = useFavoriteLineIds();
  const changeStar = useStarChange();
  const pullToRefresh = usePullToRefresh(lines.refetch);
  const [query, setQuery] = useState('');
  const matchingLines = useMemo(() => {
    const isMatch = createSearchMatcher(query);
    return lines.data?.filter(line => isMatch(line.searchTerms)) ?? [];
  }, [lines.data, query]);

  const firstLine =
    matchingLines.find(line => favoriteLineIds.has(line.id)) ??
    matchingLines[0];
  const openLine = useCallback(
    (lineId: string) => navigation.navigate('LineDetail', { lineId }),
    [navigation]
  );
  const { selectedId, selectItem } = usePaneSelection(firstLine?.id, openLine);
  const selectedLine = lines.data?.find(line => line.id === selectedId);

  function changeQuery(text: string): void {
    setQuery(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function renderEmptyList(): ReactElement {
    if (!lines.data) return <ResourcePlaceholder resource={lines} />;
    if (lines.data.length === 0) {
      return (
        <EmptyState
          icon={Route}
          title={t('empty.title')}
          message={t('empty.message')}
        />
      );
    }
    return (
      <EmptyState
        icon={SearchX}
        title={t('noMatch.title', { query: query.trim() })}
        message={t('noMatch.message')}
      />
    );
  }

  return (
    <TabScreen
      title={t('common:tabs.lines')}
      detailPane={
        selectedLine && (
          <LinePane
            key={selectedLine.id}
            line={selectedLine}
            action={<LineStar lineId={selectedLine.id} />}
          />
        )
      }
    >
      <View style={styles.controls}>
        <SearchField
          placeholder={t('search')}
          value={query}
          onChangeText={changeQuery}
        />
        <StaleBanner resource={lines} />
      </View>
      <LineList
        {...pullToRefresh}
        ref={listRef}
        lines={matchingLines}
        favoriteLineIds={favoriteLineIds}
        selectedLineId={selectedId}
        onLinePress={selectItem}
        onStarChange={changeStar}
        ListEmptyComponent={
          <View style={layoutStyles.gutter}>{renderEmptyList()}</View>
        }
      />
      <ScrollView
        style={styles.offer}
        contentContainerStyle={layoutStyles.gutter}
      >
        <PushOffer />
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  offer: { flexGrow: 0, maxHeight: '35%' },
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
