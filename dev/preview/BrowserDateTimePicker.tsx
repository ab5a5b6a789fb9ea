import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { CSSProperties, ReactElement } from 'react';

import type { DateTimePickerProps } from '../../src/services';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
const INPUT_STYLE: CSSProperties = {
  border: 0,
  borderRadius: 14,
  font: '16px Inter-SemiBold',
  padding: 14,
};

export function BrowserDateTimePicker({
  mode,
  value,
  onChange,
}: DateTimePickerProps): ReactElement {
  const parts = { date: format(value, PATTERNS.date), time: format(value, PATTERNS.time) };

  function handleChange(text: string): void {
    const { date, time }: typeof parts = { ...parts, [mode]: text };
    onChange(parse(`${date} ${time}`, `${PATTERNS.date} ${PATTERNS.time}`, value));
  }

  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      required
      max={mode === 'date' ? '9999-12-31' : undefined}
      defaultValue={parts[mode]}
      onChange={({ target }) => target.validity.valid && handleChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}
