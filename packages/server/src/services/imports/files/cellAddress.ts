// Converts between spreadsheet addresses such as `AA12` and numbers.

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/** Index 0 is `A` and index 26 is `AA`. */
export function formatColumnLetters(columnIndex: number): string {
  if (columnIndex < 0) return '';
  return (
    formatColumnLetters(Math.floor(columnIndex / ALPHABET.length) - 1) +
    ALPHABET.charAt(columnIndex % ALPHABET.length)
  );
}

/** Both numbers start at 1, and are 0 for a malformed address. */
export function parseCellAddress(address: string): {
  rowNumber: number;
  columnNumber: number;
} {
  const [, letters = '', digits = ''] = /^([A-Z]+)(\d+)$/.exec(address) ?? [];
  return {
    rowNumber: Number(digits),
    columnNumber: [...letters].reduce(
      (total, letter) => total * ALPHABET.length + ALPHABET.indexOf(letter) + 1,
      0
    ),
  };
}
