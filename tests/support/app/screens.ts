import { launchApp } from './app';
import { createDraft, createSentEvent, type EventOptions } from './events';
import { createHost, type Host } from './hosts';
import { fillField, findRole, pressButton, pressRole } from './interactions';

/** Opens the event that `createDraft` or `createSentEvent` made, from the Events tab. */
export function openEvent() {
  return pressButton(/^(Next up, )?Theo is turning 4, /);
}

/** Opens a design's preview from the catalogue. */
export async function openDesign(title: string) {
  await fillField('Search designs', title);
  await pressButton(title);
}

/** Goes from any tab to the editor of a new draft. */
export async function startDraft() {
  await pressRole('tab', 'Catalogue');
  await openDesign('Dino Roar');
  await pressButton('Use this design');
  await findRole('heading', 'New invitation');
}

/** Launches the app as `host` and opens the event that `createSentEvent` made. */
export async function openDashboardAs(host: Host) {
  await launchApp(host);
  await openEvent();
  await findRole('button', /^Guests, /);
}

// Each of these creates a host, launches the app and navigates to one screen.

export async function launchAtNewDraft() {
  const host = await createHost();
  await launchApp(host);
  await startDraft();
  return { host };
}

export async function launchAtEditor(options?: EventOptions) {
  const host = await createHost();
  const draft = await createDraft(host, options);
  await launchApp(host);
  await openEvent();
  await findRole('heading', 'New invitation');
  return { host, ...draft };
}

export async function launchAtGuests(options?: EventOptions) {
  const draft = await launchAtEditor(options);
  await pressButton('Next: add guests');
  await findRole('heading', 'Guests');
  return draft;
}

export async function launchAtSend(options?: EventOptions) {
  const draft = await launchAtGuests(options);
  await pressButton('Next: review and send');
  await findRole('heading', 'Review and send');
  return draft;
}

export async function launchAtDashboard(options?: EventOptions) {
  const host = await createHost();
  const event = await createSentEvent(host, options);
  await openDashboardAs(host);
  return { host, ...event };
}

export async function launchAtPaywall() {
  const host = await createHost();
  await launchApp(host);
  await pressRole('tab', 'Account');
  await pressButton('See plans');
  return { userId: host.id };
}
