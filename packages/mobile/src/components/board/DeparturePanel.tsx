// The scrolling board: a summary above the terminal panel and its rows.

import type { FlashListRef } from '@shopify/flash-list';
import type { Line, Trip } from '@vaivem/shared';
import { useMemo, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeContext } from '../../theme/ThemeContext';
import { radii, spacing, terminalColors, themes } from '../../theme/tokens';
import { List } from '../common/List';
import { DepartureRow } from './DepartureRow';
import { PanelHeader, type PanelHeaderProps } from './PanelHeader';
import { useEnteringKeys } from './useEnteringKeys';

// FlashList holds its first visible item still. With the header as an item, the
// list stays at the top when rows change, and a scrolled list stays on its row
// when the summary's height changes.
const HEADER_ITEM = 'header';
export type PanelItem = Trip | typeof HEADER_ITEM;

/** A delay changes the key, so the list does not scroll after the moved row. */
function getItemKey(item: PanelItem): string {
  return item === HEADER_ITEM ? item : `${item.id} ${item.estimatedDeparture}`;
}

function getItemType(item: PanelItem): string {
  return item === HEADER_ITEM ? item : 'trip';
}

interface DeparturePanelProps extends PanelHeaderProps {
  trips: readonly Trip[];
  lineById: ReadonlyMap<string, Line>;
  selectedTripId: string | undefined;
  summary: ReactNode;
  /** Shown inside the panel when `trips` is empty. */
  emptyContent: ReactNode;
  refreshing: boolean;
  onRefresh: () => void;
  onTripPress: (tripId: string) => void;
  ref: Ref<FlashListRef<PanelItem>>;
}

export function DeparturePanel({
  trips,
  lineById,
  selectedTripId,
  freshness,
  summary,
  emptyContent,
  onTripPress,
  ...listProps
}: DeparturePanelProps): ReactElement {
  const items = useMemo((): PanelItem[] => [HEADER_ITEM, ...trips], [trips]);
  const isEntering = useEnteringKeys(
    useMemo(() => new Set(trips.map(getItemKey)), [trips])
  );

  function renderItem({ item }: { item: PanelItem }): ReactElement {
    if (item === HEADER_ITEM) {
      return (
        <View style={styles.header}>
          {summary}
          <ThemeContext value={themes.terminal}>
            <PanelHeader freshness={freshness} />
          </ThemeContext>
        </View>
      );
    }
    return (
      <ThemeContext value={themes.terminal}>
        <View style={styles.panel}>
          <DepartureRow
            trip={item}
            line={lineById.get(item.lineId)}
            isSelected={item.id === selectedTripId}
            isHighlighted={isEntering(getItemKey(item))}
            onPress={onTripPress}
          />
        </View>
      </ThemeContext>
    );
  }

  return (
    <List
      {...listProps}
      testID="departures"
      tabIndex={0}
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListFooterComponent={
        <ThemeContext value={themes.terminal}>
          <View style={[styles.panel, styles.footer]}>
            {trips.length === 0 && emptyContent}
          </View>
        </ThemeContext>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.md },
  panel: { backgroundColor: terminalColors.page },
  footer: {
    paddingHorizontal: spacing.md,
    paddingBottom: radii.xl,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
