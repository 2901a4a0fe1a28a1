// A sample slip as an A5 PDF. Lengths are in points.

import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { SlipContent } from './slipContent';

const MARGIN = 24;
const CELL_HEIGHT = 46;
const CELL_PADDING = 8;

export function renderPdfSlip(content: SlipContent): Promise<Buffer> {
  const pdf = new PDFDocument({ size: 'A5', margin: MARGIN });
  const width = pdf.page.width - 2 * MARGIN;

  pdf.rect(MARGIN, MARGIN, width, 60).fill('#fde9e7');
  pdf.font('Helvetica-Bold').fontSize(14).fillColor('#c4261d');
  pdf.text(content.warnings.join('\n'), MARGIN, MARGIN + 14, {
    align: 'center',
    lineGap: 4,
  });

  pdf.fillColor('#111216').fontSize(18);
  pdf.text(content.bankName, MARGIN, MARGIN + 82, { lineGap: 8 });
  pdf.font('Helvetica').fontSize(13).text(content.typeableLine);

  const tableTop = pdf.y + 14;
  content.fields.forEach(({ label, value }, index) => {
    const left = MARGIN + (index % 2) * (width / 2);
    const top = tableTop + Math.floor(index / 2) * CELL_HEIGHT;
    pdf.rect(left, top, width / 2, CELL_HEIGHT).stroke();
    pdf.font('Helvetica').fontSize(10);
    pdf.text(label, left + CELL_PADDING, top + CELL_PADDING, { lineGap: 5 });
    pdf.font('Helvetica-Bold').fontSize(14).text(value);
  });

  pdf.image(content.barcodePng, MARGIN, pdf.y + 24, { width });
  pdf.end();
  return buffer(pdf);
}
