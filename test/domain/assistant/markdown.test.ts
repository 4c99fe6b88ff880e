import { parseMarkdown } from '../../../domain/assistant/markdown';

it.each([
  ['## Verdict', 'heading', null],
  ['- Verdict', 'listItem', '•'],
  ['* Verdict', 'listItem', '•'],
  ['2) Verdict', 'listItem', '2.'],
  ['Verdict', 'paragraph', null],
])('parses %j as a %s', (text, type, marker) => {
  expect(parseMarkdown(text)).toEqual([
    { type, marker, spans: [{ text: 'Verdict', isBold: false }] },
  ]);
});

it.each(['Only **76%**', 'Only **76%*', 'Only **76%'])(
  'shows %j as bold without asterisks',
  (text) => {
    expect(parseMarkdown(text)[0].spans).toEqual([
      { text: 'Only ', isBold: false },
      { text: '76%', isBold: true },
    ]);
  },
);

it('keeps a line that starts with a decimal number as a paragraph', () => {
  expect(parseMarkdown('1.25 expected goals')[0].type).toBe('paragraph');
});

it('keeps only the text of a link', () => {
  expect(parseMarkdown('[Spain](https://example.com)')[0].spans[0].text).toBe('Spain');
});

it('drops lines without text', () => {
  expect(parseMarkdown('Spain\n\n---\n- \nArgentina')).toHaveLength(2);
});
