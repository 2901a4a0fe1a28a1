// Parses the days on which a trip runs, in English or Portuguese: "mon-fri",
// "seg a sex", "2ª a 6ª", "sáb e dom", "dias úteis".

import { normalizeText } from '@vaivem/shared';
import { CellError } from './sheetProblems';
import { createFormatError } from './textCells';

// In ISO order. A name matches from its first three letters.
const WEEKDAY_NAMES = [
  ['mondays', 'segundas', '2ª', '2a', '2º'],
  ['tuesdays', 'tercas', '3ª', '3a', '3º'],
  ['wednesdays', 'quartas', '4ª', '4a', '4º'],
  ['thursdays', 'quintas', '5ª', '5a', '5º'],
  ['fridays', 'sextas', '6ª', '6a', '6º'],
  ['saturdays', 'sabados'],
  ['sundays', 'domingos'],
];

const PHRASE_REPLACEMENTS: [RegExp, string][] = [
  [/\b(?:weekdays?|(?:dias? )?(?:uteis|util))\b/g, 'mon to fri'],
  [
    /\b(?:weekends?|(?:fim|fins|final|finais) (?:to )?de (?:to )?semana)\b/g,
    'sat to sun',
  ],
  [
    /\b(?:daily|every ?day|diari[ao]|diariamente|todos(?: os dias)?|todo dia)\b/g,
    'mon to sun',
  ],
  [/\b(?:a|ate)\b/g, 'to'],
  [/\b(?:(?:to )?feiras?|de|aos|e|and)\b/g, ''],
];

/** 1 to 7, or 0 when `word` is not a weekday. */
function findWeekday(word: string): number {
  return (
    1 +
    WEEKDAY_NAMES.findIndex(names =>
      names.some(name =>
        word.length < 3 ? name === word : name.startsWith(word)
      )
    )
  );
}

/** Returns sorted ISO weekdays: 1 is Monday, 7 is Sunday. */
export function parseWeekdays(text: string): number[] {
  const words = PHRASE_REPLACEMENTS.reduce(
    (result, [phrase, replacement]) => result.replace(phrase, replacement),
    normalizeText(text.replace(/[\p{Dash}~→]|\.{2,}/gu, ' to '))
  );

  const weekdays = new Set<number>();
  for (const range of words
    .replace(/ +to +/g, '-')
    .trim()
    .split(/ +/)) {
    const [first, last = first, ...others] = range.split('-').map(findWeekday);
    if (!first || !last || others.length > 0) {
      throw createFormatError(
        text,
        'a set of days such as mon-fri, seg a sex or "sáb, dom"'
      );
    }
    const dayCount = ((last - first + 7) % 7) + 1;
    for (let offset = 0; offset < dayCount; offset += 1) {
      weekdays.add(((first + offset - 1) % 7) + 1);
    }
  }

  const [first = 0, second = 0] = weekdays;
  if (text.includes('/') && weekdays.size === 2 && second - first !== 1) {
    throw new CellError(
      `"${text}" is ambiguous. Write "seg a sex" for a range of days, or "seg e sex" for two days.`
    );
  }
  return [...weekdays].sort();
}
