import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import type { Role } from 'react-native';

type Name = string | RegExp;
type State = { disabled?: boolean; checked?: boolean; selected?: boolean };

/** Returns queries for what the user can reach: the topmost sheet, or the screen if none is open. */
export function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return modal ? within(modal) : screen;
}

let commitCount = 0;

/** `launchApp` calls this whenever React commits. */
export function recordCommit() {
  commitCount += 1;
}

/**
 * A query walks the whole tree, so this repeats it only after a commit. It takes a `queryBy`
 * function, because `getBy` also formats the tree at every failed attempt.
 */
function waitForElement<Element>(description: string, queryElement: () => Element | null) {
  const error = new Error(`No single element has ${description}`);
  let queriedCommitCount: number | undefined;
  return waitFor(
    () => {
      if (queriedCommitCount === commitCount) throw error;
      queriedCommitCount = commitCount;
      const element = queryElement();
      if (!element) throw error;
      return element;
    },
    { onTimeout: () => new Error(`${error.message}\n${describeTopLayer()}`, { cause: error }) },
  );
}

function describeTopLayer() {
  const { queryAllByLabelText, queryAllByText } = getTopLayer();
  const labels = queryAllByLabelText(/./).map(
    ({ props }) => props.accessibilityLabel ?? props['aria-label'],
  );
  const texts = queryAllByText(/./).map(({ children }) =>
    children.filter((child) => typeof child === 'string').join(''),
  );
  return `Labels and texts: ${[...new Set([...labels, ...texts])].join(' | ')}`;
}

export function findRole(role: Role, name: Name, state?: State) {
  return waitForElement(`role ${role}, name ${name} and state ${JSON.stringify(state ?? {})}`, () =>
    getTopLayer().queryByRole(role, { name, ...state }),
  );
}

export function findText(text: Name) {
  return waitForElement(`text ${text}`, () => getTopLayer().queryByText(text));
}

export function findLabel(label: Name) {
  return waitForElement(`label ${label}`, () => getTopLayer().queryByLabelText(label));
}

export function expectNoText(text: Name) {
  return waitFor(() => expect(getTopLayer().queryAllByText(text).length).toBe(0));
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
