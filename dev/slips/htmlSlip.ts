// A sample slip as a web page.

import escapeHtml from 'escape-html';
import type { SlipContent } from './slipContent';

const STYLE_SHEET = `
  body { margin: 0; background: #fff; color: #111216; font: 15px Helvetica, Arial, sans-serif; }
  main { max-width: 640px; margin: auto; padding: 20px; overflow-wrap: anywhere; }
  h1 { margin: 0; padding: 12px; background: #fde9e7; color: #c4261d; font-size: 14px; line-height: 1.5; text-align: center; }
  h2 { margin: 20px 0 8px; font-size: 18px; }
  dl { display: grid; grid-template-columns: 1fr 1fr; border: solid; border-width: 1px 0 0 1px; }
  dl div { padding: 8px; border: solid; border-width: 0 1px 1px 0; }
  dt { font-size: 11px; }
  dd { margin: 4px 0 0; font-weight: bold; }
  img { width: 100%; }
`;

export function renderHtmlSlip(content: SlipContent): string {
  const fields = content.fields.map(
    ({ label, value }) =>
      `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`
  );
  return `<!doctype html>
<html lang="pt-BR">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Boleto de exemplo</title>
  <style>${STYLE_SHEET}</style>
  <main aria-label="Boleto de exemplo">
    <h1>${content.warnings.join('<br>')}</h1>
    <h2>${content.bankName}</h2>
    <p>${content.typeableLine}</p>
    <dl>${fields.join('')}</dl>
    <img alt="Código de barras" src="data:image/png;base64,${content.barcodePng.toString('base64')}">
  </main>
</html>`;
}
