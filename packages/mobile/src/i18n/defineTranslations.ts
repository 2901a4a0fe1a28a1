// Declares one area's texts. The type checker requires the same keys in both
// languages.

import type { Language } from '@vaivem/shared';

export function defineTranslations<Texts>(
  english: Texts,
  portuguese: NoInfer<Texts>
): Record<Language, Texts> {
  return { en: english, 'pt-BR': portuguese };
}
