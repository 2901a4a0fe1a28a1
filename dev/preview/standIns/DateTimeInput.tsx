// The browser's date and time input, in place of the phone's pickers. It shows
// the operator's wall clock, whatever the browser's zone is.

import { MINUTE_MS } from '@vaivem/shared';
import type { CSSProperties, ReactElement } from 'react';
import type { DateTimePickerProps } from '../../../packages/mobile/src/ports/dateTimePicker';
import {
  fonts,
  radii,
  sizes,
  spacing,
  themes,
} from '../../../packages/mobile/src/theme/tokens';

const INPUT_VALUE_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const MIN_INPUT_VALUE = '2001-01-01T00:00';

function formatInputValue(instant: number, utcOffsetMinutes: number): string {
  const wallClock = new Date(instant + utcOffsetMinutes * MINUTE_MS);
  return wallClock.toISOString().slice(0, INPUT_VALUE_LENGTH);
}

export function DateTimeInput({
  value,
  maximumValue,
  utcOffsetMinutes,
  language,
  colorScheme,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const inputValue = formatInputValue(value, utcOffsetMinutes);
  // Uncontrolled, because a half-typed value can be empty or out of range.
  return (
    <input
      type="datetime-local"
      required
      lang={language}
      aria-label={accessibilityLabel}
      defaultValue={inputValue}
      min={MIN_INPUT_VALUE}
      max={formatInputValue(maximumValue, utcOffsetMinutes)}
      onChange={({ target }) => {
        if (target.validity.valid) {
          onChange(target.valueAsNumber - utcOffsetMinutes * MINUTE_MS);
        }
      }}
      onBlur={({ target }) => {
        target.value = inputValue;
      }}
      style={getInputStyle(colorScheme)}
    />
  );
}

function getInputStyle(
  colorScheme: DateTimePickerProps['colorScheme']
): CSSProperties {
  const { colors } = themes[colorScheme];
  return {
    colorScheme,
    boxSizing: 'border-box',
    minHeight: sizes.control,
    paddingInline: spacing.md,
    border: `1px solid ${colors.controlBorder}`,
    borderRadius: radii.md,
    background: colors.card,
    color: colors.text,
    font: `16px ${fonts.regular}`,
  };
}
