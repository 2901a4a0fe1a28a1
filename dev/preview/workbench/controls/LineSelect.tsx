// Chooses one line, or all of them.

import type { Line } from '@vaivem/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { STAFF_API_PATH } from '../../../workbenchContract';
import { useServerData } from '../api';
import { fonts, Icon, radii, sizes, spacing, useTheme } from '../appKit';

interface LineSelectProps {
  /** Undefined stands for all lines. */
  lineId: string | undefined;
  onChange: (lineId: string | undefined) => void;
}

export function LineSelect({
  lineId,
  onChange,
}: LineSelectProps): ReactElement {
  const { colors } = useTheme();
  const lines = useServerData<{ items: Line[] }>(`${STAFF_API_PATH}/lines`, {
    isPolled: false,
  });

  return (
    <View style={styles.field}>
      <select
        aria-label="Line"
        value={lineId ?? ''}
        onChange={event => onChange(event.target.value || undefined)}
        style={{
          ...selectStyle,
          color: colors.text,
          background: colors.card,
          borderColor: colors.controlBorder,
        }}
      >
        <option value="">All lines</option>
        {lines.data?.items.map(line => (
          <option key={line.id} value={line.id}>
            {line.code} · {line.name}
          </option>
        ))}
      </select>
      <View style={styles.chevron}>
        <Icon icon={ChevronDown} color="secondary" size={18} />
      </View>
    </View>
  );
}

const selectStyle: CSSProperties = {
  appearance: 'none',
  minHeight: sizes.touchTarget,
  paddingInline: spacing.md,
  borderRadius: radii.md,
  fontFamily: fonts.regular,
  fontSize: 15,
};

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  chevron: { position: 'absolute', right: spacing.md, pointerEvents: 'none' },
});
