// An inline control that edits a date and time in the operator's zone.

import type { Language } from '@vaivem/shared';

export interface DateTimePickerProps {
  /** Epoch milliseconds, as are `maximumValue` and the changed value. */
  value: number;
  maximumValue: number;
  utcOffsetMinutes: number;
  language: Language;
  colorScheme: 'light' | 'dark';
  accessibilityLabel: string;
  onChange: (value: number) => void;
}
