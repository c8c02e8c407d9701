import { de } from './de';
import { en } from './en';
import { es } from './es';
import { tr } from './tr';

function flattenMessages(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(messages) {
  return Object.fromEntries(
    flattenMessages(messages).map(([key, message]) => {
      const names = [...message.matchAll(/%\{(\w+)\}/g)].map((match) => match[1]);
      // A singular can spell out its count.
      const requiredNames = names.filter((name) => !(key.endsWith('.one') && name === 'count'));
      return [key, [...new Set(requiredNames)].sort()];
    }),
  );
}

it.each(Object.entries({ de, es, tr }))('%s has the placeholders of English', (_, messages) => {
  expect(getPlaceholdersByKey(messages)).toEqual(getPlaceholdersByKey(en));
});

it.each(Object.entries({ de, en, es, tr }))('%s has no empty message', (_, messages) => {
  expect(flattenMessages(messages).filter(([, message]) => message.trim() === '')).toEqual([]);
});
