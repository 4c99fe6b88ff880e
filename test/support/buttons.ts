import { fireEvent, screen } from '@testing-library/react-native';

export function findButton(name) {
  return screen.findByRole('button', { name });
}

export function findEnabledButton(name) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name) {
  fireEvent.press(await findEnabledButton(name));
}
