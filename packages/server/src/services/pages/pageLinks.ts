// Links between the public pages. They are relative, so that they also work
// behind a proxy's path prefix.

import type { Language } from '@vaivem/shared';
import type { PageLink } from './renderPage';

type PageName = 'privacy' | 'delete-account' | 'confirm-deletion';

export function getPageUrl(page: PageName, language: Language): string {
  return `${page}?language=${language}`;
}

/** A link to the same page in the other language. */
export function getTranslationLink(
  page: PageName,
  language: Language
): PageLink {
  return language === 'en'
    ? { text: 'Português', url: getPageUrl(page, 'pt-BR') }
    : { text: 'English', url: getPageUrl(page, 'en') };
}
