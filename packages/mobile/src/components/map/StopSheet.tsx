// The sheet over the map. Its lowest position is the height of its header, so
// the note about approximate points is visible at every height.

import BottomSheet, {
  useBottomSheetScrollableCreator,
} from '@gorhom/bottom-sheet';
import type { Line, Stop, Trip } from '@vaivem/shared';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../theme/ThemeContext';
import { radii, shadows, spacing } from '../../theme/tokens';
import { layoutStyles } from '../common/layoutStyles';
import { Notice } from '../common/Notice';
import { LineHeading } from '../lines/LineHeading';
import { StopTimeline } from '../trips/StopTimeline';

const HANDLE_HEIGHT = 24;
const ESTIMATED_HEADER_HEIGHT = 120;
const MIN_LIST_HEIGHT = 80;
const INITIAL_SNAP_INDEX = 1;

interface StopSheetProps {
  line: Pick<Line, 'code' | 'name'>;
  subtitle: string;
  stops: readonly Stop[];
  trip: Trip | undefined;
  ownStopId: string | undefined;
  selectedStopId: string | undefined;
  /** Shown under the note, such as the "Last updated" banner. */
  banner: ReactElement;
  initialHeight: number;
  maxHeight: number;
  onStopPress: (stop: Stop) => void;
}

// The library's own handle and background announce themselves in English as
// sliders that a screen reader cannot adjust.
function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleBar} />
    </View>
  );
}

export function StopSheet({
  line,
  subtitle,
  banner,
  initialHeight,
  maxHeight,
  ...timelineProps
}: StopSheetProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const renderScrollComponent =
    useBottomSheetScrollableCreator<ScrollViewProps>();
  const [headerHeight, setHeaderHeight] = useState(ESTIMATED_HEADER_HEIGHT);
  const [snapIndex, setSnapIndex] = useState(INITIAL_SNAP_INDEX);

  const minHeight = HANDLE_HEIGHT + headerHeight + bottomInset;
  const middleHeight = Math.max(initialHeight, minHeight + MIN_LIST_HEIGHT);
  const snapPoints = useMemo(
    () => [minHeight, middleHeight, Math.max(maxHeight, middleHeight + 1)],
    [maxHeight, middleHeight, minHeight]
  );
  // Below its top position the sheet extends past the screen's edge, where the
  // list must not scroll a selected stop.
  const listHeight =
    snapIndex > INITIAL_SNAP_INDEX
      ? undefined
      : middleHeight - HANDLE_HEIGHT - headerHeight;

  return (
    <BottomSheet
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel=""
      index={INITIAL_SNAP_INDEX}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      onAnimate={(_fromIndex, toIndex) =>
        setSnapIndex(index => Math.max(index, toIndex))
      }
      onChange={setSnapIndex}
    >
      <View
        onLayout={event => setHeaderHeight(event.nativeEvent.layout.height)}
        style={[layoutStyles.column, layoutStyles.gutter, styles.header]}
      >
        <LineHeading isCompact line={line} subtitle={subtitle} />
        <Notice message={t('note')} />
        {banner}
      </View>
      <View
        style={[
          layoutStyles.column,
          layoutStyles.fill,
          { maxHeight: listHeight },
        ]}
      >
        <StopTimeline
          {...timelineProps}
          renderScrollComponent={renderScrollComponent}
          contentContainerStyle={{
            paddingHorizontal: spacing.lg,
            paddingBottom: bottomInset + spacing.sm,
          }}
        />
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.page,
    boxShadow: shadows.floating,
  },
  handle: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HANDLE_HEIGHT,
  },
  handleBar: {
    width: 44,
    height: 5,
    borderRadius: radii.full,
    backgroundColor: colors.inactiveTrack,
  },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
}));
