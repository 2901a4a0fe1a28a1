// The lines in sections, starred ones first.

import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import type { Line } from '@vaivem/shared';
import { useMemo, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Divider } from '../common/Divider';
import { layoutStyles } from '../common/layoutStyles';
import { List } from '../common/List';
import { SectionHeader } from '../common/SectionHeader';
import { LineRow } from './LineRow';

type SectionName = 'favorites' | 'others' | 'all';
export type LineListItem = Line | SectionName;

function buildItems(
  lines: readonly Line[],
  favoriteLineIds: ReadonlySet<string>
): LineListItem[] {
  const favoriteLines = lines.filter(line => favoriteLineIds.has(line.id));
  const otherLines = lines.filter(line => !favoriteLineIds.has(line.id));
  const items: LineListItem[] = [];
  if (favoriteLines.length > 0) items.push('favorites', ...favoriteLines);
  if (otherLines.length > 0) {
    items.push(favoriteLineIds.size > 0 ? 'others' : 'all', ...otherLines);
  }
  return items;
}

function RowSeparator({
  leadingItem,
  trailingItem,
}: Record<'leadingItem' | 'trailingItem', LineListItem>): ReactElement | null {
  if (typeof leadingItem === 'string' || typeof trailingItem === 'string') {
    return null;
  }
  return (
    <View style={layoutStyles.gutter}>
      <Divider />
    </View>
  );
}

interface LineListProps extends Pick<
  FlashListProps<LineListItem>,
  'ListEmptyComponent' | 'refreshing' | 'onRefresh'
> {
  lines: readonly Line[];
  favoriteLineIds: ReadonlySet<string>;
  selectedLineId: string | undefined;
  onLinePress: (lineId: string) => void;
  onStarChange: (line: Line, isStarred: boolean) => void;
  ref: Ref<FlashListRef<LineListItem>>;
}

export function LineList({
  lines,
  favoriteLineIds,
  selectedLineId,
  onLinePress,
  onStarChange,
  ...listProps
}: LineListProps): ReactElement {
  const { t } = useTranslation('lines');
  const items = useMemo(
    () => buildItems(lines, favoriteLineIds),
    [favoriteLineIds, lines]
  );

  return (
    <List
      {...listProps}
      data={items}
      keyExtractor={item => (typeof item === 'string' ? item : item.id)}
      getItemType={item => typeof item}
      // Otherwise the list would scroll after a row that a star moves.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={RowSeparator}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <SectionHeader
            title={t(`sections.${item}`)}
            style={styles.sectionHeader}
          />
        ) : (
          <LineRow
            line={item}
            isStarred={favoriteLineIds.has(item.id)}
            isSelected={item.id === selectedLineId}
            onPress={onLinePress}
            onStarChange={onStarChange}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
