import { en } from '../../src/i18n/en';
import { ja } from '../../src/i18n/ja';

/** Returns the sorted placeholders of each string, by its key without a plural suffix. */
function getPlaceholders(resource) {
  if (typeof resource === 'string') return [...new Set(resource.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(resource)
      .filter(([key]) => !key.endsWith('_one'))
      .map(([key, value]) => [key.replace(/_other$/, ''), getPlaceholders(value)]),
  );
}

test('each Japanese string has the placeholders of its English counterpart', () => {
  expect(getPlaceholders(ja)).toEqual(getPlaceholders(en));
});
