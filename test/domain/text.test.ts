import { createNameSchema, documentIdSchema, normalizeSearchText } from '../../domain/text';

it.each([
  ['  Kylian   MBAPPÉ ', 'kylian mbappe'],
  ['Ødegaard', 'odegaard'],
  ['Côte d’Ivoire', 'cote divoire'],
  ['Kenan Yıldız', 'kenan yildiz'],
  ['Son Heung-min', 'son heung min'],
])('normalizes the search text %j to %j', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ['  Sunday \n League ', 'Sunday League'],
  ['Fami\u0301lia', 'Família'],
  ['\u202eAlex\u200b', 'Alex'],
])('normalizes the name %j to %j', (name, expected) => {
  expect(createNameSchema(2, 24).parse(name)).toBe(expected);
});

it('checks the length of a name after normalization', () => {
  expect(createNameSchema(2, 24).safeParse(' A\u200b ').success).toBe(false);
});

it.each(['', 'pools/other', '..', '__name__'])('rejects the document id %j', (id) => {
  expect(documentIdSchema.safeParse(id).success).toBe(false);
});
