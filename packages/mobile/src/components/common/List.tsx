// FlashList, guarded against its uncaught "index out of bounds" error when a
// row's layout event arrives after the list has shrunk.

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {
  createContext,
  useContext,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type ViewProps } from 'react-native';

const ItemCountContext = createContext({ current: 0 });

interface ListCellProps extends ViewProps {
  index: number;
}

function ListCell({
  index,
  onLayout,
  ...viewProps
}: ListCellProps): ReactElement {
  const itemCountRef = useContext(ItemCountContext);
  return (
    <View
      {...viewProps}
      onLayout={event => {
        if (index < itemCountRef.current) onLayout?.(event);
      }}
    />
  );
}

interface ListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export function List<Item>(props: ListProps<Item>): ReactElement {
  // Set during render, which is when FlashList drops the removed rows' layouts.
  const itemCountRef = useRef(0);
  itemCountRef.current = props.data?.length ?? 0;

  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList {...props} CellRendererComponent={ListCell} />
    </ItemCountContext>
  );
}
