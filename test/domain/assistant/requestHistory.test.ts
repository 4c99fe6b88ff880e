import { buildRequestHistory } from '../../../domain/assistant/requests';

function listHistoryTexts(texts) {
  const messages = texts.map((text) => ({ role: 'assistant', text, matchId: null }));
  return buildRequestHistory(messages).map(({ text }) => text);
}

it('keeps the latest 6 messages', () => {
  expect(listHistoryTexts([...'12345678'])).toEqual(['3', '4', '5', '6', '7', '8']);
});

it('truncates a text to 1000 characters', () => {
  expect(listHistoryTexts(['a'.repeat(1001)])).toEqual(['a'.repeat(1000)]);
});

it('does not split a surrogate pair', () => {
  const prefix = 'a'.repeat(999);

  expect(listHistoryTexts([`${prefix}🏆🏆`])).toEqual([`${prefix}🏆`]);
});
