import * as texts from './texts';

const flat = (node, path = '') =>
  typeof node === 'string'
    ? [[path, node]]
    : Object.entries(node).flatMap(([key, child]) => flat(child, `${path}.${key}`));

const placeholders = (node) =>
  Object.fromEntries(flat(node).map(([path, text]) => [path, (text.match(/{{\w+}}/g) ?? []).sort()]));

test.each(Object.entries(texts))(
  'the German texts of %s fill in the same values as the English',
  (_, { en, de }) => {
    expect(placeholders(de)).toEqual(placeholders(en));
  },
);
