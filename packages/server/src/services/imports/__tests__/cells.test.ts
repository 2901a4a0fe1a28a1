import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseDueDate, parseMonth, parseTime } from '../sheets/dateCells';
import { parseAmountCents, parseDegrees } from '../sheets/numberCells';
import { parseCode } from '../sheets/textCells';
import { parseWeekdays } from '../sheets/weekdays';

describe('amounts', () => {
  test.each([
    '1024.10',
    '1024,1',
    'R$ 1.024,10',
    'R$\u00a01\u00a0024,10',
    '1,024.10',
    '1024.1000',
    '1.0241E+03',
  ])('%s is 102410 cents', text => {
    expect(parseAmountCents(text)).toBe(102410);
  });

  test.each(['pt-BR', 'en-US'])(
    'every amount formatted for %s is exact',
    locale => {
      const { format } = new Intl.NumberFormat(locale, {
        style: 'currency',
        currency: 'BRL',
      });
      fc.assert(
        fc.property(
          fc.nat(),
          cents => parseAmountCents(format(cents / 100)) === cents
        ),
        { seed: 1, numRuns: 1000 }
      );
    }
  );

  test.each([
    ['1.024', 'is ambiguous'],
    ['R$ 1,024', 'is ambiguous'],
    ['1024.105', 'has a fraction of a cent'],
    ['1.024.10', 'is not an amount'],
    ['US$ 10', 'is not an amount'],
  ])('%s %s', (text, cause) => {
    expect(() => parseAmountCents(text)).toThrow(`"${text}" ${cause}`);
  });
});

describe('coordinates', () => {
  test.each(['-23.6185', '-23,6185', '−23.6185°'])('%s is read', text => {
    expect(parseDegrees(text, 90)).toBe(-23.6185);
  });

  test.each(['-236.185', '23.6185 S', 'NaN'])('%s is refused', text => {
    expect(() => parseDegrees(text, 90)).toThrow(`"${text}" is not`);
  });
});

describe('dates', () => {
  test.each([
    '2027-02-03',
    '2027/02/03',
    '03/02/2027',
    '3/2/27',
    '03.02.2027',
    '03/fev/27',
    '3 Feb 2027',
    '3 de fevereiro de 2027',
    '03/02/2027 00:00',
  ])('%s is 3 February', text => {
    expect(parseDueDate(text, '2027-02')).toBe('2027-02-03');
  });

  test.each(['2/15/2027', '30/02/2027', '03/02', '46421'])(
    '%s is refused',
    text => {
      expect(() => parseDueDate(text, '2027-02')).toThrow(
        `"${text}" is not a date`
      );
    }
  );

  test("a date that fits the invoice's month only month first is ambiguous", () => {
    expect(() => parseDueDate('2/10/2027', '2027-02')).toThrow(
      'Write 2027-10-02 or 2027-02-10.'
    );
  });

  test.each([
    '2027-03',
    '03/2027',
    '3/27',
    'mar/27',
    'Março de 2027',
    '01/03/2027',
    '2027-03-01',
  ])('%s is March 2027', text => {
    expect(parseMonth(text)).toBe('2027-03');
  });

  test.each(['3/1/2027', '13/2027', 'março'])('%s is not a month', text => {
    expect(() => parseMonth(text)).toThrow(`"${text}" is not a month`);
  });
});

describe('times', () => {
  test.each([
    ['06:30', 6.5],
    ['6h30', 6.5],
    ['6H30min', 6.5],
    ['06:30:00', 6.5],
    ['7h', 7],
    ['6:30 PM', 18.5],
    ['12:30 AM', 0.5],
    ['24:30', 24.5],
  ])('%s is %d hours after midnight', (text, hours) => {
    expect(parseTime(text)).toBe(hours * 3600);
  });

  test.each(['6', '0.25', '6:3', '06:60', '48:00'])('%s is refused', text => {
    expect(() => parseTime(text)).toThrow(`"${text}" is not a time`);
  });
});

describe('days', () => {
  test.each([
    ['mon-fri', '12345'],
    ['Monday to Friday', '12345'],
    ['SEG A SEX', '12345'],
    ['seg. à sex.', '12345'],
    ['de segunda-feira a sexta-feira', '12345'],
    ['2ª a 6ª', '12345'],
    ['dias úteis', '12345'],
    ['seg, qua e sex', '135'],
    ['seg/qua/sex', '135'],
    ['sáb/dom', '67'],
    ['fim-de-semana', '67'],
    ['dom a qui', '12347'],
    ['todos os dias', '1234567'],
  ])('%s is weekdays %s', (text, expectedWeekdays) => {
    expect(parseWeekdays(text).join('')).toBe(expectedWeekdays);
  });

  test.each(['seg/sex', 'seg-qua-sex', 'dom e feriados', 'seg a'])(
    '%s is refused',
    text => {
      expect(() => parseWeekdays(text)).toThrow(`"${text}" is`);
    }
  );
});

test('a code that Excel has put in exponent notation is refused', () => {
  expect(() => parseCode('2,02701E+11')).toThrow('Excel has shortened');
});
