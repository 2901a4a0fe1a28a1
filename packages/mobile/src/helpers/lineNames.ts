// Display names of a line.

import type { Line } from '@vaivem/shared';

/** "Saúde – Alphaville" gives "Saúde": lines differ by where they start. */
export function getShortLineName(line: Pick<Line, 'name'>): string {
  return line.name.split(/\s[-–—/]\s/)[0] || line.name;
}
