import { expect, test } from 'vitest';
import { en, ja } from '@/i18n/resources';

/** Every string under `strings`, as `[dotted key, text]`. */
function entriesOf(strings, path = []) {
  if (typeof strings === 'string') return [[path.join('.'), strings]];
  return Object.entries(strings).flatMap(([key, value]) => entriesOf(value, [...path, key]));
}

function valuesIn(text) {
  return Array.from(text.matchAll(/\{\{(\w+)/g), ([, name]) => name);
}

test('no Japanese string asks for a value that the English one is not given', () => {
  const english = new Map(entriesOf(en));

  const strays = entriesOf(ja).filter(([key, text]) =>
    valuesIn(text).some((name) => !valuesIn(english.get(key)).includes(name)),
  );

  expect(strays).toEqual([]);
});
