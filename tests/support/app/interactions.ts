import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { Role } from 'react-native';

type Name = string | RegExp;
type State = { disabled?: boolean; checked?: boolean; selected?: boolean };

/** Returns queries for what the user can reach: the topmost sheet, or the screen if none is open. */
export function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return modal ? within(modal) : screen;
}

export function findRole(role: Role, name: Name, state?: State) {
  return waitFor(() => getTopLayer().getByRole(role, { name, ...state }));
}

export function findText(text: Name) {
  return waitFor(() => getTopLayer().getByText(text));
}

export function findLabel(label: Name) {
  return waitFor(() => getTopLayer().getByLabelText(label));
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(getTopLayer().queryByText(text)).not.toBeOnTheScreen());
}

/** Waits until the control is enabled, and presses it. */
export async function pressRole(role: Role, name: Name) {
  await userEvent.press(await findRole(role, name, { disabled: false }));
}

export function pressButton(name: Name) {
  return pressRole('button', name);
}

/** Replaces the text of an input in one change. */
export async function fillField(label: Name, text: string) {
  await userEvent.paste(await findLabel(label), text);
}

/** Returns the strings that the screen's cards pass to the native SVG view, joined by spaces. */
export function getCardText() {
  const focusedScreen = screen.UNSAFE_getAllByType('RNSScreen').at(-1)!;
  return focusedScreen
    .findAllByType('RNSVGTSpan')
    .map(({ props }) => props.content)
    .join(' ');
}
