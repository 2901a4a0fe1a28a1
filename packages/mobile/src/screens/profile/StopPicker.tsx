// A searchable list of lines and their stops. A line's stops are fetched only
// when it is expanded, since an operator can have hundreds of lines.

import type { FlashListRef } from '@shopify/flash-list';
import type { Direction, Stop } from '@vaivem/shared';
import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { layoutStyles } from '../../components/common/layoutStyles';
import { List } from '../../components/common/List';
import { SearchField } from '../../components/common/SearchField';
import { SectionHeader } from '../../components/common/SectionHeader';
import { LineDisclosure } from '../../components/profile/LineDisclosure';
import { StopTabs } from '../../components/profile/StopTabs';
import {
  chooseStop,
  rankLines,
  type RankedLine,
  type StopChoices,
} from '../../helpers/stopChoices';
import { useFavoriteLineIds } from '../../hooks/lines/useFavorites';
import { useLines } from '../../hooks/lines/useLines';
import { sizes, spacing } from '../../theme/tokens';
import { ResourcePlaceholder } from '../common/ResourcePlaceholder';
import { StaleBanner } from '../common/StaleBanner';
import { LineStopOptions } from './LineStopOptions';

const EXPANDED_SEARCH_RESULT_COUNT = 4;
const COLUMN_STYLE = [layoutStyles.column, layoutStyles.gutter];

function EmptyLineList({ query }: { query: string }): ReactElement {
  const { t } = useTranslation('profile');
  const lines = useLines();
  if (!lines.data) return <ResourcePlaceholder resource={lines} />;
  if (lines.data.length === 0) {
    return (
      <EmptyState
        icon={Route}
        title={t('stops.noLines')}
        message={t('stops.noLinesHint')}
      />
    );
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('stops.noMatches', { query: query.trim() })}
      message={t('stops.noMatchesHint')}
    />
  );
}

interface StopPickerProps {
  /** The passenger's district, whose lines come early. */
  district: string;
  choices: StopChoices;
  onChange: (choices: StopChoices) => void;
  /** Content that scrolls above the picker. */
  children: ReactNode;
}

export function StopPicker({
  district,
  choices,
  onChange,
  children,
}: StopPickerProps): ReactElement {
  const { t } = useTranslation('profile');
  const windowHeight = useWindowDimensions().height;
  const lines = useLines();
  const favoriteLineIds = useFavoriteLineIds();
  const listRef = useRef<FlashListRef<RankedLine>>(null);
  const pickerOffsetRef = useRef(0);
  const [query, setQuery] = useState('');
  const [direction, setDirection] = useState<Direction>('outbound');
  // Set when a tab opens, so that choosing a stop does not reorder the list.
  const [pinnedLineId, setPinnedLineId] = useState(choices.outbound?.lineId);
  const [isExpandedById, setIsExpandedById] = useState<Record<string, boolean>>(
    {}
  );
  const defaultExpandedCount = query === '' ? 1 : EXPANDED_SEARCH_RESULT_COUNT;

  function changeQuery(text: string): void {
    setQuery(text);
    setIsExpandedById({});
  }

  function changeDirection(nextDirection: Direction): void {
    setDirection(nextDirection);
    setPinnedLineId((choices[nextDirection] ?? choices.outbound)?.lineId);
    changeQuery('');
  }

  function selectStop(stop: Stop | null): void {
    Keyboard.dismiss();
    onChange(chooseStop(choices, direction, stop));
  }

  function renderLine(rankedLine: RankedLine, index: number): ReactElement {
    const { line } = rankedLine;
    const isExpanded = isExpandedById[line.id] ?? index < defaultExpandedCount;
    return (
      <View style={COLUMN_STYLE}>
        <LineDisclosure
          {...rankedLine}
          isExpanded={isExpanded}
          onToggle={() =>
            setIsExpandedById({ ...isExpandedById, [line.id]: !isExpanded })
          }
        >
          <LineStopOptions
            line={line}
            direction={direction}
            query={query}
            selectedStopId={choices[direction]?.id}
            onSelect={selectStop}
          />
        </LineDisclosure>
      </View>
    );
  }

  const header = (
    <View style={COLUMN_STYLE}>
      <View
        onLayout={event => {
          pickerOffsetRef.current = event.nativeEvent.layout.height;
        }}
        style={styles.leadingContent}
      >
        <StaleBanner resource={lines} />
        {children}
      </View>
      <SectionHeader
        title={t('stops.title')}
        action={
          choices[direction] && (
            <Button
              variant="plain"
              label={t('stops.clear')}
              onPress={() => selectStop(null)}
            />
          )
        }
        style={styles.sectionHeader}
      />
      <View style={styles.controls}>
        <StopTabs
          choices={choices}
          activeDirection={direction}
          onChange={changeDirection}
        />
        <SearchField
          placeholder={t('stops.search')}
          value={query}
          onChangeText={changeQuery}
        />
      </View>
    </View>
  );

  // A search scrolls the picker to the top, so that results show above the
  // keyboard. The spacer gives a short list the room to scroll that far.
  const searchSpacer = (
    <View
      onLayout={() =>
        listRef.current?.scrollToOffset({
          offset: pickerOffsetRef.current,
          animated: false,
        })
      }
      style={{ height: windowHeight / 2 }}
    />
  );

  return (
    <List
      ref={listRef}
      data={rankLines(lines.data ?? [], {
        query,
        pinnedLineId,
        favoriteLineIds,
        district,
      })}
      keyExtractor={({ line }) => line.id}
      renderItem={({ item, index }) => renderLine(item, index)}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={COLUMN_STYLE}>
          <EmptyLineList query={query} />
        </View>
      }
      ListFooterComponent={query === '' ? null : searchSpacer}
    />
  );
}

const styles = StyleSheet.create({
  leadingContent: { gap: spacing.md, paddingVertical: spacing.sm },
  sectionHeader: { minHeight: sizes.touchTarget },
  controls: { gap: spacing.md, paddingBottom: spacing.md },
});
