import { fireEvent, screen } from '@testing-library/react-native';

import { storeSlice } from './renderApp';

export function storeConsent() {
  return storeSlice('assistant', {
    hasConsented: true,
    messages: [],
    pendingQuestion: null,
    remainingQuestionCount: null,
  });
}

export async function submitQuestion(
  text,
  { inputLabel = 'Your question', sendLabel = 'Send' } = {},
) {
  fireEvent.changeText(await screen.findByLabelText(inputLabel), text);
  fireEvent.press(await screen.findByRole('button', { name: sendLabel, disabled: false }));
}
