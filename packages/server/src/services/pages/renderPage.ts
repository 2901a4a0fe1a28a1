// Renders a script-free web page from blocks, with every value escaped.

import { EMAIL_CODE_LENGTH, type Language } from '@vaivem/shared';
import escapeHtml from 'escape-html';
import { PAGE_STYLES } from './pageStyles';

const BRAND_MARK =
  '<svg aria-hidden="true" width="36" height="36" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"><path d="M3 8h18l-5-5M21 16H3l5 5"/></svg>';

const INPUT_ATTRIBUTES = {
  email: 'type="email" autocomplete="email"',
  code: `class="code" inputmode="numeric" autocomplete="one-time-code" pattern="\\s*[0-9]{${EMAIL_CODE_LENGTH}}\\s*"`,
};

export interface PageLink {
  text: string;
  url: string;
}

interface FormField {
  name: keyof typeof INPUT_ATTRIBUTES;
  label: string;
  value?: string;
  error?: string;
}

interface FormBlock {
  kind: 'form';
  /** The URL to post to. Defaults to the page's own, with its query. */
  action?: string;
  hiddenValues?: Record<string, string>;
  field?: FormField;
  submitLabel: string;
  isDestructive?: boolean;
}

export type PageBlock =
  | { kind: 'heading' | 'paragraph'; text: string }
  | { kind: 'list'; items: readonly string[] }
  | ({ kind: 'link' } & PageLink)
  | FormBlock;

interface PageContent {
  language: Language;
  operatorName: string;
  title: string;
  blocks: readonly PageBlock[];
  footerLinks?: readonly PageLink[];
}

function renderLink({ text, url }: PageLink): string {
  return `<a href="${escapeHtml(url)}">${escapeHtml(text)}</a>`;
}

function renderField({ name, label, value = '', error }: FormField): string {
  const errorAttributes = error
    ? ' aria-invalid="true" aria-describedby="error" autofocus'
    : '';
  return [
    `<label for="${name}">${escapeHtml(label)}</label>`,
    `<input id="${name}" name="${name}" value="${escapeHtml(value)}" required ${INPUT_ATTRIBUTES[name]}${errorAttributes}>`,
    error &&
      `<p id="error" class="error" role="alert">${escapeHtml(error)}</p>`,
  ].join('');
}

function renderForm(form: FormBlock): string {
  const action = form.action ? ` action="${escapeHtml(form.action)}"` : '';
  const buttonClass = form.isDestructive ? ' class="destructive"' : '';
  const hiddenInputs = Object.entries(form.hiddenValues ?? {}).map(
    ([name, value]) =>
      `<input type="hidden" name="${escapeHtml(name)}" value="${escapeHtml(value)}">`
  );
  return [
    `<form method="post"${action}>`,
    ...hiddenInputs,
    form.field && renderField(form.field),
    `<button${buttonClass}>${escapeHtml(form.submitLabel)}</button>`,
    '</form>',
  ].join('');
}

function renderBlock(block: PageBlock): string {
  switch (block.kind) {
    case 'heading':
      return `<h2>${escapeHtml(block.text)}</h2>`;
    case 'paragraph':
      return `<p>${escapeHtml(block.text)}</p>`;
    case 'list':
      return `<ul>${block.items.map(item => `<li>${escapeHtml(item)}</li>`).join('')}</ul>`;
    case 'link':
      return `<p>${renderLink(block)}</p>`;
    case 'form':
      return renderForm(block);
  }
}

export function renderPage({
  language,
  operatorName,
  title,
  blocks,
  footerLinks = [],
}: PageContent): string {
  return `<!doctype html>
<html lang="${language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(`${title} · ${operatorName}`)}</title>
<style>${PAGE_STYLES}</style>
</head>
<body>
<header>${BRAND_MARK}${escapeHtml(operatorName)}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${blocks.map(renderBlock).join('\n')}
</main>
<footer>${footerLinks.map(renderLink).join('')}</footer>
</body>
</html>`;
}
