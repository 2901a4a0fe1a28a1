// The "Occurred at" row, and the sheet in which the passenger changes it.

import { getUtcOffsetMinutes, MINUTE_MS } from '@vaivem/shared';
import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useClock, useUtcOffsets } from '../../context/ClockContext';
import { useLanguage } from '../../i18n/useLanguage';
import { useTimeFormat } from '../../i18n/useTimeFormat';
import type { DateTimePickerProps } from '../../ports/dateTimePicker';
import { useTheme } from '../../theme/ThemeContext';
import { radii } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { FieldError } from '../common/FieldError';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface OccurredAtFieldProps {
  /** An ISO 8601 instant, or null for the moment of submission. */
  value: string | null;
  error: string | undefined;
  onChange: (value: string | null) => void;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export function OccurredAtField({
  value,
  error,
  onChange,
  DateTimePicker,
}: OccurredAtFieldProps): ReactElement {
  const { t } = useTranslation('incidents');
  const { formatDayAndTime } = useTimeFormat();
  const language = useLanguage();
  const { scheme } = useTheme();
  const utcOffsets = useUtcOffsets();
  const currentMinute = useClock(now => now - (now % MINUTE_MS));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const instant =
    value === null ? currentMinute : Math.min(Date.parse(value), currentMinute);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.field}>
      <Card style={styles.card}>
        <ListRow
          title={t('form.occurredAt')}
          trailing={
            <Text color="secondary">
              {value === null ? t('form.now') : formatDayAndTime(value)}
            </Text>
          }
          onPress={openSheet}
        />
      </Card>
      <FieldError message={error} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('form.occurredAt')}
        onClose={closeSheet}
      >
        <DateTimePicker
          value={instant}
          maximumValue={currentMinute}
          utcOffsetMinutes={getUtcOffsetMinutes(instant, utcOffsets)}
          language={language}
          colorScheme={scheme}
          accessibilityLabel={t('form.occurredAt')}
          onChange={pickedInstant =>
            onChange(new Date(pickedInstant).toISOString())
          }
        />
        <Button label={t('form.done')} onPress={closeSheet} />
        <Button
          variant="neutral"
          label={t('form.useNow')}
          onPress={() => {
            onChange(null);
            closeSheet();
          }}
        />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  card: { paddingHorizontal: 14, paddingVertical: 1, borderRadius: radii.md },
});
