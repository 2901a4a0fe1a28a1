// The inline date and time wheels of iOS.

import SystemDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../ports/dateTimePicker';
import { PICKER_TIME_ZONE, toInstant, toPickerDate } from './pickerTime';

// The locale selects the hour cycle, and the app shows 24-hour times.
const LOCALE_BY_LANGUAGE = { en: 'en-GB', 'pt-BR': 'pt-BR' };

export function IosDateTimePicker({
  value,
  maximumValue,
  utcOffsetMinutes,
  language,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  return (
    <SystemDateTimePicker
      style={styles.picker}
      mode="datetime"
      // The only display for which the library supports `locale`.
      display="spinner"
      value={toPickerDate(value, utcOffsetMinutes)}
      maximumDate={toPickerDate(maximumValue, utcOffsetMinutes)}
      timeZoneName={PICKER_TIME_ZONE}
      locale={LOCALE_BY_LANGUAGE[language]}
      themeVariant={colorScheme}
      accessibilityLabel={accessibilityLabel}
      onValueChange={(_event, date) =>
        onChange(toInstant(date, utcOffsetMinutes))
      }
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
