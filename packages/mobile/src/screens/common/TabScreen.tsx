// The frame of a tab: one centred column, or a list pane beside a detail pane.

import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { layoutStyles } from '../../components/common/layoutStyles';
import { ScreenFrame } from '../../components/common/ScreenFrame';
import { createThemedStyles } from '../../theme/ThemeContext';
import { TabHeader } from './TabHeader';

interface TabScreenProps {
  title: string;
  detailPane?: ReactNode;
  children?: ReactNode;
}

export function TabScreen({
  title,
  detailPane,
  children,
}: TabScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame hasTabBar>
      <View style={styles.panes}>
        <View
          style={
            detailPane
              ? styles.listPane
              : [layoutStyles.column, styles.singlePane]
          }
        >
          <TabHeader title={title} />
          {children}
        </View>
        {detailPane && <View style={styles.detailPane}>{detailPane}</View>}
      </View>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  singlePane: { alignSelf: 'stretch' },
  listPane: { width: '40%', minWidth: 384, maxWidth: 480 },
  detailPane: {
    flex: 1,
    paddingTop: 10,
    borderLeftWidth: 1,
    borderLeftColor: colors.hairline,
  },
}));
