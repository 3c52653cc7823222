import * as translations from '../support/translations';

/** Returns `bundle` with each message replaced by the sorted names of its placeholders. */
function extractPlaceholders(bundle) {
  // {{count}} is exempt, because a singular form may spell the number out.
  if (typeof bundle === 'string') return [...new Set(bundle.match(/{{(?!count}})\w+}}/g))].sort();
  return Object.fromEntries(
    Object.entries(bundle).map(([key, value]) => [key, extractPlaceholders(value)]),
  );
}

test('Italian has the same keys and placeholders as English', () => {
  expect(extractPlaceholders(translations.it)).toEqual(extractPlaceholders(translations.en));
});
