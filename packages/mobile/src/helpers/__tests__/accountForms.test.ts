import type { Line, Stop } from '@vaivem/shared';
import { parseCodeInput } from '../emailCode';
import { chooseStop, filterBoardableStops, rankLines } from '../stopChoices';

describe('parseCodeInput', () => {
  test.each([
    ['a typed digit', '0', '01', '01'],
    ['a deleted digit', '482916', '48291', '48291'],
    ['a letter', '48', '48a', '48'],
    ['a pasted code with spaces', '', ' 482 916 ', '482916'],
    ['a pasted sentence', '', '482916 expires in 10 minutes', '482916'],
    ['a code pasted after some digits', '12', '12482916', '482916'],
    ['a code pasted over a full one', '111111', '482916', '482916'],
    ['a digit typed after a full code', '111111', '1111114', '4'],
  ])('%s', (_name, previousCode, text, expected) => {
    expect(parseCodeInput(text, previousCode)).toBe(expected);
  });
});

describe('rankLines', () => {
  const lines = ['Luz', 'Jardim São João', 'Saúde', 'Lapa', 'Pari'].map(
    (district, index) =>
      ({
        id: String(index + 1),
        districts: [district],
        searchTerms: index === 1 ? 'jardim sao joao' : 'centro',
      }) as Line
  );

  function rankLineIds(criteria: object) {
    return rankLines(lines, {
      query: '',
      pinnedLineId: undefined,
      favoriteLineIds: new Set(),
      district: '',
      ...criteria,
    }).map(({ line }) => line.id);
  }

  test('orders by pinned line, stars, district, then the given order', () => {
    expect(
      rankLineIds({
        pinnedLineId: '4',
        favoriteLineIds: new Set(['3']),
        district: ' jardim SAO joao',
      })
    ).toEqual(['4', '3', '2', '1', '5']);
  });

  test('searches without accents, case or word order', () => {
    expect(rankLineIds({ query: ' JOÃO sao ' })).toEqual(['2']);
  });
});

describe('filterBoardableStops', () => {
  const stops = [
    { name: 'Metrô Armênia', street: 'Rua Pedro Vicente' },
    { name: 'Barra Funda', street: 'Avenida Pacaembu' },
    { name: 'Alphaville', street: 'Alameda Rio Negro' },
  ] as Stop[];

  test.each([
    ['', ['Metrô Armênia', 'Barra Funda']],
    ['12 armenia', ['Metrô Armênia']],
    ['pacaembu', ['Barra Funda']],
    ['alphaville', ['Metrô Armênia', 'Barra Funda']],
  ])('the query %j offers %j', (query, expectedNames) => {
    expect(
      filterBoardableStops({ code: '12' }, stops, query).map(stop => stop.name)
    ).toEqual(expectedNames);
  });
});

describe('chooseStop', () => {
  const toUuid = (hexDigit: string) =>
    `00000000-0000-0000-0000-00000000000${hexDigit.toLowerCase()}`;
  const buildStop = (id: string, lineId: string) => ({
    id: toUuid(id),
    lineId: toUuid(lineId),
    name: id,
  });

  test.each([
    { returnLineId: 'A', nextLineId: 'A', isKept: true },
    { returnLineId: 'A', nextLineId: 'B', isKept: false },
    { returnLineId: 'C', nextLineId: 'B', isKept: true },
  ])(
    'moving from line A to $nextLineId keeps a return stop on $returnLineId: $isKept',
    ({ returnLineId, nextLineId, isKept }) => {
      const choices = {
        outbound: buildStop('1', 'A'),
        return: buildStop('2', returnLineId),
      };
      expect(
        chooseStop(choices, 'outbound', buildStop('3', nextLineId)).return
      ).toEqual(isKept ? choices.return : null);
    }
  );
});
