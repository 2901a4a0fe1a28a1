// Renders a mail's blocks as plain text and as HTML with every value escaped.

import type { Language } from '@vaivem/shared';
import escapeHtml from 'escape-html';
import type { MailMessage } from '../../ports';

export type MailBlock =
  | {
      kind: 'heading' | 'subheading' | 'paragraph' | 'note' | 'code';
      text: string;
    }
  | { kind: 'link'; text: string; url: string };

interface MailContent {
  to: string;
  subject: string;
  language: Language;
  operatorName: string;
  blocks: MailBlock[];
}

// Mail clients ignore style sheets, so styles are inline.
const BLOCK_STYLES: Record<MailBlock['kind'], string> = {
  heading: 'margin:0 0 12px;font-size:22px;font-weight:700',
  subheading: 'margin:20px 0 4px;font-size:16px;font-weight:600',
  paragraph: 'margin:0 0 16px;font-size:15px;white-space:pre-line',
  note: 'margin:0 0 8px;font-size:13px;color:#61646C',
  link: 'margin:16px 0 0;font-size:13px',
  code: 'margin:0 0 16px;padding:18px;border-radius:12px;background:#0B0C0F;color:#FFC043;font:700 32px monospace;letter-spacing:8px;text-align:center',
};

function renderHtmlBlock(block: MailBlock): string {
  const text = escapeHtml(block.text);
  const style = BLOCK_STYLES[block.kind];
  switch (block.kind) {
    case 'heading':
      return `<h1 style="${style}">${text}</h1>`;
    case 'subheading':
      return `<h2 style="${style}">${text}</h2>`;
    case 'link':
      return `<p style="${style}"><a href="${escapeHtml(block.url)}" style="color:#0761E0">${text}</a></p>`;
    default:
      return `<p style="${style}">${text}</p>`;
  }
}

function renderTextBlock(block: MailBlock): string {
  return block.kind === 'link' ? `${block.text}: ${block.url}` : block.text;
}

export function renderMail({
  to,
  subject,
  language,
  operatorName,
  blocks,
}: MailContent): MailMessage {
  const html = `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escapeHtml(subject)}</title></head>
<body style="margin:0;padding:24px 12px;background:#F1F2F6;color:#111216;font-family:Inter,Helvetica,Arial,sans-serif;line-height:1.5">
<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:480px">
<tr><td style="padding:18px 28px;border-radius:16px 16px 0 0;background:#0B0C0F;color:#FFC043;font:700 16px monospace;letter-spacing:2px;text-transform:uppercase">${escapeHtml(operatorName)}</td></tr>
<tr><td style="padding:28px;border-radius:0 0 16px 16px;background:#FFFFFF">
${blocks.map(renderHtmlBlock).join('\n')}
</td></tr>
</table>
</body>
</html>`;
  const text = [...blocks.map(renderTextBlock), operatorName].join('\n\n');
  return { to, subject, text, html };
}
