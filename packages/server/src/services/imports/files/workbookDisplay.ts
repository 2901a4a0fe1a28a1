// What Excel shows but read-excel-file does not report: hidden worksheets,
// zero-padded number formats (7 shown as 07) and formula errors, which the
// library returns as empty cells.

import { memoize } from '../../collections';
import { parseCellAddress } from './cellAddress';

export interface CellDisplay {
  minDigits?: number;
  /** Such as `#REF!`. */
  error?: string;
}

interface WorksheetDisplay {
  isHidden: boolean;
  cellByAddress: Map<string, CellDisplay>;
  /** The extent of the cells that hold a value. */
  rowCount: number;
  columnCount: number;
}

const ZERO_PADDED_FORMAT = /^0{2,30}$/;
const VALUE_ELEMENT = /<(?:\w+:)?(?:v|is)>/;
const ERROR_VALUE = /v>(#[^<]+)</;

/** Each result runs from an element's attributes to the next such element. */
function splitElements(xml: string, tagName: string): string[] {
  return xml.split(new RegExp(`<(?:\\w+:)?${tagName}(?=[\\s/>])`)).slice(1);
}

const getAttributePattern = memoize(
  (name: string) => new RegExp(`^[^>]*?[\\s:]${name}="([^"]*)"`)
);

function getAttribute(element: string, name: string): string | undefined {
  return getAttributePattern(name).exec(element)?.[1];
}

/** The zero-padded width of each cell style, by style index. */
function listStyleWidths(stylesXml: string): (number | undefined)[] {
  const widthByFormatId = new Map<string | undefined, number>();
  for (const format of splitElements(stylesXml, 'numFmt')) {
    const code = getAttribute(format, 'formatCode') ?? '';
    if (ZERO_PADDED_FORMAT.test(code)) {
      widthByFormatId.set(getAttribute(format, 'numFmtId'), code.length);
    }
  }
  const [cellStylesXml = ''] = splitElements(stylesXml, 'cellXfs');
  return splitElements(cellStylesXml, 'xf').map(style =>
    widthByFormatId.get(getAttribute(style, 'numFmtId'))
  );
}

function readCells(
  worksheetXml: string,
  styleWidths: (number | undefined)[]
): Omit<WorksheetDisplay, 'isHidden'> {
  const cellByAddress = new Map<string, CellDisplay>();
  let rowCount = 0;
  let columnCount = 0;
  for (const cell of splitElements(worksheetXml, 'c')) {
    if (!VALUE_ELEMENT.test(cell)) continue;
    const address = getAttribute(cell, 'r') ?? '';
    const { rowNumber, columnNumber } = parseCellAddress(address);
    rowCount = Math.max(rowCount, rowNumber);
    columnCount = Math.max(columnCount, columnNumber);

    const minDigits = styleWidths[Number(getAttribute(cell, 's'))];
    const error =
      getAttribute(cell, 't') === 'e' ? ERROR_VALUE.exec(cell)?.[1] : undefined;
    if (minDigits || error) cellByAddress.set(address, { minDigits, error });
  }
  return { cellByAddress, rowCount, columnCount };
}

/** `parts` is the unpacked workbook. The result is in worksheet order. */
export function readWorksheetDisplays(
  parts: Map<string, Buffer>
): WorksheetDisplay[] {
  const readPart = (path: string): string =>
    parts
      .get(path.startsWith('/') ? path.slice(1) : `xl/${path}`)
      ?.toString() ?? '';

  const styleWidths = listStyleWidths(readPart('styles.xml'));
  const pathById = new Map(
    splitElements(readPart('_rels/workbook.xml.rels'), 'Relationship').map(
      element => [getAttribute(element, 'Id'), getAttribute(element, 'Target')]
    )
  );
  return splitElements(readPart('workbook.xml'), 'sheet').map(sheet => ({
    isHidden: (getAttribute(sheet, 'state') ?? 'visible') !== 'visible',
    ...readCells(
      readPart(pathById.get(getAttribute(sheet, 'id')) ?? ''),
      styleWidths
    ),
  }));
}
