import { getLanguageForTag } from '../createI18n';
import { translations } from '../translations';

function flattenTexts(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenTexts(value, `${prefix}${key}.`)
  );
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    flattenTexts(texts).map(([key, text]) => [
      key,
      new Set(text.match(/{{\w+/g)),
    ])
  );
}

describe.each(Object.entries(translations))('%s', (_area, texts) => {
  test('both languages have the same keys and placeholders', () => {
    expect(getPlaceholdersByKey(texts['pt-BR'])).toEqual(
      getPlaceholdersByKey(texts.en)
    );
  });

  test('no text is blank', () => {
    expect(
      flattenTexts(texts).filter(([, text]) => text.trim() === '')
    ).toEqual([]);
  });
});

test.each([
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt-BR'],
  ['pt', 'pt-BR'],
  ['es-AR', 'en'],
  ['en-GB', 'en'],
])('a phone set to %s gets %s', (languageTag, expectedLanguage) => {
  expect(getLanguageForTag(languageTag)).toBe(expectedLanguage);
});
