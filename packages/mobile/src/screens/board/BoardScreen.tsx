// The Board tab: live departures and, on tablets, the selected trip beside them.

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BoardControlBar } from '../../components/board/BoardControlBar';
import {
  DeparturePanel,
  type PanelItem,
} from '../../components/board/DeparturePanel';
import { useSession } from '../../context/AppContext';
import { useBoardControls } from '../../hooks/board/useBoardControls';
import { useBoardFreshness } from '../../hooks/board/useBoardFreshness';
import { useDepartures } from '../../hooks/board/useDepartures';
import { usePaneSelection } from '../../hooks/common/usePaneSelection';
import { usePullToRefresh } from '../../hooks/common/usePullToRefresh';
import { useLineById } from '../../hooks/lines/useLines';
import { spacing } from '../../theme/tokens';
import { StaleBanner } from '../common/StaleBanner';
import { TabScreen } from '../common/TabScreen';
import { TripPane } from '../trips/TripPane';
import { BoardSummary } from './BoardSummary';
import { EmptyBoard } from './EmptyBoard';

export function BoardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef<FlashListRef<PanelItem>>(null);
  useScrollToTop(listRef);

  const { cache } = useSession();
  const [controls, setControls] = useBoardControls();
  const departures = useDepartures(controls);
  const leastCurrent = useBoardFreshness(controls.direction);
  const lineById = useLineById();
  const pullToRefresh = usePullToRefresh(() => cache.invalidate());

  const listKey = `${controls.direction} ${controls.filter}`;
  const openTrip = useCallback(
    (tripId: string) => navigation.navigate('TripDetail', { tripId }),
    [navigation]
  );
  const { selectedId, selectItem } = usePaneSelection(
    departures.trips[0]?.id,
    openTrip,
    listKey
  );

  return (
    <TabScreen
      title={t('tabs.board')}
      detailPane={
        selectedId && (
          <TripPane
            key={selectedId}
            tripId={selectedId}
            onTripPress={selectItem}
          />
        )
      }
    >
      <View style={styles.controls}>
        <BoardControlBar {...controls} onChange={setControls} />
        <StaleBanner resource={leastCurrent} />
      </View>
      <DeparturePanel
        key={listKey}
        {...pullToRefresh}
        ref={listRef}
        trips={departures.trips}
        lineById={lineById}
        freshness={leastCurrent.freshness}
        selectedTripId={selectedId}
        summary={<BoardSummary {...controls} onTripPress={selectItem} />}
        emptyContent={<EmptyBoard departures={departures} />}
        onTripPress={selectItem}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
});
