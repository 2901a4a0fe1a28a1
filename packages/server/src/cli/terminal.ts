// Formats text for a terminal. Control characters are printed as escapes, so
// that a passenger's text cannot move the cursor or run a terminal command.

import { markdownTable } from 'markdown-table';

export interface Terminal {
  stdout: { write(text: string): unknown };
  stderr: { write(text: string): unknown };
}

const UNSAFE_CHARACTER = /(?!\n)[\p{Control}\p{Bidi_Control}]/gu;

/** The escapes are also valid inside a JSON string. */
export function escapeControlCharacters(text: string): string {
  return text.replace(
    UNSAFE_CHARACTER,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  );
}

export function formatTable(headers: string[], rows: string[][]): string {
  const singleLineRows = rows.map(row =>
    row.map(cell => escapeControlCharacters(cell.replaceAll('\n', ' ')))
  );
  return markdownTable([headers, ...singleLineRows]);
}

/** For `command.addHelpText('after', …)`. */
export function formatExamples(...commandLines: string[]): string {
  return [
    '',
    'Examples:',
    ...commandLines.map(line => `  npm run ops -- ${line}`),
  ].join('\n');
}
