// Android has no inline picker, so two buttons open its date and time dialogs.

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { spacing } from '../theme/tokens';
import { PICKER_TIME_ZONE, toInstant, toPickerDate } from './pickerTime';

const DATE_FORMAT_BY_LANGUAGE = { en: 'D MMM YYYY', 'pt-BR': 'DD/MM/YYYY' };

export function AndroidDateTimePicker({
  value,
  maximumValue,
  utcOffsetMinutes,
  language,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const pickerDate = toPickerDate(value, utcOffsetMinutes);
  const wallClock = dayjs.utc(pickerDate);
  const dateText = wallClock.format(DATE_FORMAT_BY_LANGUAGE[language]);
  const timeText = wallClock.format('HH:mm');

  function openDialog(mode: 'date' | 'time'): void {
    DateTimePickerAndroid.open({
      mode,
      value: pickerDate,
      maximumDate: toPickerDate(maximumValue, utcOffsetMinutes),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      // maximumDate limits the day only, not the time.
      onValueChange: (_event, date) =>
        onChange(Math.min(toInstant(date, utcOffsetMinutes), maximumValue)),
    });
  }

  return (
    <View style={styles.row}>
      <Button
        variant="neutral"
        icon={Calendar}
        label={dateText}
        aria-label={`${accessibilityLabel}, ${dateText}`}
        style={styles.button}
        onPress={() => openDialog('date')}
      />
      <Button
        variant="neutral"
        icon={Clock}
        label={timeText}
        aria-label={`${accessibilityLabel}, ${timeText}`}
        style={styles.button}
        onPress={() => openDialog('time')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
