import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import {
  buildWorkbook,
  buildZip,
  readTemplate,
  splitCsv,
} from '../../../../test/importFixtures';
import { readTimetableSheet } from '../timetableSheet/readTimetableSheet';

const template = readTemplate('timetable.csv').toString().trim();
const [header, ...dataRows] = splitCsv(template) as [string[], ...string[][]];

function readSheet(content: string | Buffer, storedCodes: string[] = []) {
  return readTimetableSheet(Buffer.from(content), storedCodes);
}

async function readLines(content: string | Buffer) {
  return (await readSheet(content)).lines;
}

const expectedLines = await readLines(template);

describe('the template', () => {
  const line = expectedLines[0]!;

  test('gives each line its code, destination and itinerary', () => {
    expect(expectedLines).toMatchObject([
      {
        code: '07',
        name: 'Saúde – Alphaville',
        destination: 'Alphaville',
        itinerarySummary: 'Saúde, Paraíso, Pinheiros, Vila Leopoldina',
      },
      {
        code: '12A',
        destination: 'Alphaville',
        itinerarySummary: 'Tatuapé, Luz',
      },
    ]);
  });

  test('an empty time skips the stop', () => {
    expect(line.schedules[2]!.pattern.stops.map(stop => stop.name)).toEqual([
      'Metrô Saúde',
      'Paraíso',
      'Ceagesp',
      'Alphaville',
    ]);
  });

  test('00:12 after 23:58 crosses midnight', () => {
    expect(line.schedules[5]!.pattern.offsetMinutes).toEqual([0, 28, 42, 52]);
  });

  test('a stop without coordinates stays in the list', () => {
    expect(line.defaultPatterns.outbound!.stops[3]).toMatchObject({
      name: 'Ceagesp',
      lat: null,
      lng: null,
    });
  });
});

describe('CSV', () => {
  const portuguese = [
    'Horários de janeiro, 2027',
    '',
    'Linha;Nome da linha;Sentido;Dias;Ponto;Endereço;Bairro;Latitude;Longitude;1ª viagem;2ª viagem;3ª viagem',
    ...dataRows.map(row =>
      row
        .join(';')
        .replace('outbound', 'Ida')
        .replace('return', 'VOLTA')
        .replace('mon-fri', 'seg a sex')
        .replace(';sat;', ';sáb;')
        .replaceAll('.', ',')
        .replace(/0?(\d+):/g, '$1h')
    ),
    ';;;;;;;;;;;',
  ].join('\r\n');
  const withoutRepeats = dataRows.map((row, rowIndex) =>
    row.map((cell, index) =>
      index < 4 &&
      row[0] === dataRows[rowIndex - 1]?.[0] &&
      cell === dataRows[rowIndex - 1]?.[index]
        ? ''
        : cell
    )
  );

  test.each([
    ['from Excel in Portuguese', iconv.encode(portuguese, 'win1252')],
    ['with a BOM and CRLF', `\ufeff${template.replaceAll('\n', '\r\n')}`],
    [
      'as UTF-16 with tabs',
      iconv.encode(template.replaceAll(',', '\t'), 'utf16'),
    ],
    ['with decomposed accents', template.normalize('NFD')],
    [
      'with the header in capitals',
      [header.join().toUpperCase(), ...dataRows].join('\n'),
    ],
    [
      'with the columns reversed',
      splitCsv(template)
        .map(row => row.toReversed())
        .join('\n'),
    ],
    [
      'with the header repeated',
      template.replace('\n12A', `\n\n${header}\n12A`),
    ],
    ['with repeated values left empty', [header, ...withoutRepeats].join('\n')],
    ['with a footnote', `${template}\n\nHorários sujeitos a alteração`],
    ['with a dash for a skipped stop', template.replace('07:06,', '07:06,–')],
  ])('%s reads like the template', async (_name, content) => {
    expect(await readLines(content)).toEqual(expectedLines);
  });

  test('an unknown column is named as ignored', async () => {
    const { warnings } = await readSheet(
      template.replace('trip 3', 'trip 3,motorista')
    );
    expect(warnings).toEqual(['Ignored columns: "motorista".']);
  });

  test('a stop repeated for other days keeps its street', async () => {
    const [line] = await readLines(`linha,sentido,dias,ponto,rua,viagem 1
      1,ida,seg,Luz,Rua Mauá,6h
      1,ida,seg,Sé,,6h10
      1,ida,sáb,Luz,,7h
      1,ida,sáb,Sé,,7h10`);
    expect(line!.schedules[1]!.pattern.stops[0]!.street).toBe('Rua Mauá');
  });

  test('the default list has the stops that no single trip serves together', async () => {
    const [line] = await readLines(`linha,sentido,dias,ponto,viagem 1,viagem 2
      1,ida,seg,Luz,6h,7h
      1,ida,seg,Sé,6h10,
      1,ida,seg,Brás,,7h20
      1,ida,seg,Mooca,6h30,7h30`);
    expect(line!.defaultPatterns.outbound!.offsetMinutes).toEqual([
      0, 10, 20, 30,
    ]);
  });
});

describe('xlsx', () => {
  function convertToTypedCell(text: string) {
    const [, hours, minutes] = /^(\d\d):(\d\d)$/.exec(text) ?? [];
    if (hours) {
      return {
        value: (Number(hours) * 60 + Number(minutes)) / 1440,
        format: 'hh:mm',
      };
    }
    if (text === '07') return { value: 7, format: '00' };
    return text.startsWith('-') ? Number(text) : text;
  }

  function editPart(
    workbook: Buffer,
    path: string,
    pattern: RegExp,
    replacement: string
  ) {
    const parts = unzipSync(workbook);
    return buildZip({
      ...parts,
      [path]: Buffer.from(parts[path]!)
        .toString()
        .replace(pattern, replacement),
    });
  }

  test('the template reads like the CSV template', async () => {
    expect(await readLines(readTemplate('timetable.xlsx'))).toEqual(
      expectedLines
    );
  });

  test('times, numbers and 7 formatted as 07 read as Excel shows them', async () => {
    const rows = splitCsv(template).map(row => row.map(convertToTypedCell));
    expect(await readLines(await buildWorkbook({ Horários: rows }))).toEqual(
      expectedLines
    );
  });

  test('lines can be on separate worksheets, beside notes', async () => {
    const workbook = await buildWorkbook({
      Notas: [['Atualizado em janeiro']],
      '07': [header, ...dataRows.slice(0, 9)],
      '12A': [header, ...dataRows.slice(9)],
    });
    expect(await readLines(workbook)).toEqual(expectedLines);
  });

  test('a hidden worksheet is not read', async () => {
    const workbook = await buildWorkbook({
      Antiga: splitCsv(template.replaceAll('12A', '99')),
      Atual: splitCsv(template),
    });
    expect(
      await readLines(
        editPart(
          workbook,
          'xl/workbook.xml',
          /name="Antiga"/,
          '$& state="hidden"'
        )
      )
    ).toEqual(expectedLines);
  });

  test('a formula error is not read as a skipped stop', async () => {
    const workbook = editPart(
      readTemplate('timetable.xlsx'),
      'xl/worksheets/sheet1.xml',
      /<c r="J3".*?<\/c>/,
      '<c r="J3" t="e"><f>#REF!+1</f><v>#REF!</v></c>'
    );
    await expect(readSheet(workbook)).rejects.toThrow(
      'row 3, column J (Viagem 1): "#REF!" is not a time'
    );
  });

  test('a workbook that unpacks past the limit is refused', async () => {
    const workbook = buildZip({
      'xl/sharedStrings.xml': Buffer.alloc(51 * 2 ** 20),
    });
    await expect(readSheet(workbook)).rejects.toThrow('limit of 50 MB');
  });

  test('a stray value in the last cell is refused, naming it', async () => {
    const workbook = editPart(
      readTemplate('timetable.xlsx'),
      'xl/worksheets/sheet1.xml',
      /<\/sheetData>/,
      '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>$&'
    );
    await expect(readSheet(workbook)).rejects.toThrow(
      'as far as row 1048576 and column XFD'
    );
  });

  test('an .xls file is refused with the remedy', async () => {
    await expect(
      readSheet(Buffer.from('d0cf11e0a1b11ae1', 'hex'))
    ).rejects.toThrow('Save it as .xlsx');
  });
});

describe('errors', () => {
  test('all are reported at once, with row, column and cause', async () => {
    const content = `Horários\n\n${template}`
      .replace('outbound,mon-fri,Paraíso', 'norte,mon-fri,Paraíso')
      .replace('-46.5642', '')
      .replace('19:31', '18:31');
    await expect(readSheet(content)).rejects.toHaveProperty(
      'message',
      [
        'Nothing was imported. Correct these cells:',
        '  row 5, column C (direction): "norte" is not a direction: outbound (ida) or return (volta).',
        '  row 11, column K (trip 2): "18:31" is earlier than "19:05" at the previous stop (row 10).',
        '  row 13, column H (lat): The latitude has no longitude. Enter both or neither.',
      ].join('\n')
    );
  });

  test.each([
    ['"MetrÃ´ Saúde" has garbled accents', template.replace('ô', 'Ã´')],
    ['no header row', 'Bom dia'],
    ['no rows below it', header.join()],
    ['Missing columns: "days" (or "dias")', template.replace('days', 'when')],
    ['Columns E and F both mean "stop"', template.replace('street', 'ponto')],
    [
      'row 3: Quoted field unterminated',
      template.replace('Rua Vergueiro', '"Rua Vergueiro'),
    ],
    [
      'row 3, column M: "07:30" is past the last column',
      template.replace('Vergueiro', 'Vergueiro, 100'),
    ],
    ['not named as a trip', template.replace('trip 3', 'duração')],
    [
      'row 13, column K (trip 2): This is the only time',
      template.replace('07:52,', '07:52,09:00'),
    ],
    [
      "differs from this line's name in row 2",
      template.replace('Saúde –', 'Luz –'),
    ],
    [
      'already lists its outbound stops for these days from row 2',
      [template, ...dataRows.slice(0, 2)].join('\n'),
    ],
    [
      'The stops of row 11 start again here',
      [
        template,
        ...dataRows.slice(9).map(row => row.join().replace('07:', '09:')),
      ].join('\n'),
    ],
  ])('a sheet is refused with: %s', async (message, content) => {
    await expect(readSheet(content)).rejects.toThrow(message);
  });

  test('7 does not become a second line beside the stored 07', async () => {
    await expect(
      readSheet(template.replaceAll('\n07', '\n7'), ['07'])
    ).rejects.toThrow(
      'row 2, column A (line): "7" differs from the existing "07" only in leading zeros'
    );
  });
});
