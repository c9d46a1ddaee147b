import type { Page } from '@playwright/test';
import { DAY_MS } from '@/domain/primitives';
import type { TestServer } from '@/tests/support/server/createTestServer';
import {
  createInvitation,
  exhaustFormLimit,
  postForm,
  postReply,
} from '@/tests/support/server/guestPages';
import * as actions from './pageActions';
import * as samples from './sampleData';

type Step = (context: samples.EventContext & { page: Page }) => unknown;

interface PageState {
  /** Text that identifies the state. */
  expectedText: string;
  event?: samples.EventOptions;
  steps: Step[];
}

const openPage =
  (suffix = ''): Step =>
  ({ page, invitation }) =>
    page.goto(invitation.pageUrl + suffix);
const openEventLink =
  (action: 'open' | 'close' = 'open'): Step =>
  async (context) =>
    context.page.goto(await samples.updateEventLink(context, action));
const tapText =
  (text: string | RegExp): Step =>
  ({ page }) =>
    page.getByText(text).tap();
const saveAnswer =
  (rsvp: string): Step =>
  ({ invitation }) =>
    postReply(invitation.pageUrl, {
      rsvp,
      kids: '1',
      childNames: 'Nico',
      allergies: 'No peanuts',
      supervision: 'stay',
      note: 'Thank you!',
    });
const advanceDays =
  (dayCount: number): Step =>
  ({ server }) =>
    server.clock.advance(dayCount * DAY_MS);
const joinEvent =
  (contact: string): Step =>
  ({ page }) =>
    actions.submitJoinForm(page, contact);
const confirmDeletion =
  (confirmation: string): Step =>
  ({ page }) =>
    actions.submitDeletionConfirmation(page, confirmation);

const openForm = openPage('?rsvp=yes');
const sendReply: Step = ({ page }) => actions.submitForm(page);
const sendPost: Step = ({ page }) => actions.submitPost(page, 'Is there parking nearby?');
const enterInvalidCount: Step = ({ page }) =>
  page.getByRole('textbox', { name: 'Adults' }).fill('99');
const exhaustLimit: Step = ({ server, invitation }) => exhaustFormLimit(server, invitation.pageUrl);
const postOptOut: Step = ({ invitation }) => postForm(`${invitation.pageUrl}/opt-out`);
const failReads: Step = ({ server }) => {
  server.firestore.getAll = () => Promise.reject(new Error('Simulated Firestore outage'));
};
const claimTakenItem: Step = async (context) => {
  const { page, invitation } = context;
  const itemId = await samples.addPotluckItem(context, 'Birthday cake', 1);
  await page.goto(invitation.pageUrl);
  await postForm(`${await invitation.readPageUrl(1)}/potluck`, { itemId, qty: '1' });
  await actions.submitForm(page, 'I’ll bring it');
};
const addPotluckItem: Step = (context) => samples.addPotluckItem(context, 'Pink lemonade', 2);
const muteGuest: Step = ({ server, invitation: { eventId, guests } }) =>
  server.call('updateGuests', { action: 'mute', eventId, guestId: guests[0].id, isMuted: true });
const openCard: Step = async ({ page, server }) =>
  page.goto((await samples.createSentCard(server)).pageUrl);
const requestDeletionCode: Step = async ({ page, server }) => {
  await page.goto(`${server.origin}/site/delete-account`);
  await actions.submitDeletionEmail(page);
};
const enterDeletionCode: Step = ({ page, server }) => actions.submitDeletionCode(page, server);

const EVENT_WITH_OPTIONS = { replyOptions: samples.ALL_REPLY_OPTIONS };

export const PAGE_STATES: Record<string, PageState> = {
  calendarMenu: {
    expectedText: 'Google Calendar',
    steps: [openPage(), tapText('Add to calendar')],
  },
  replyForm: {
    expectedText: 'A note for Dana',
    event: EVENT_WITH_OPTIONS,
    steps: [openForm, tapText(/^Dropping off$/)],
  },
  repliedYes: {
    expectedText: 'See you there',
    event: EVENT_WITH_OPTIONS,
    steps: [saveAnswer('yes'), openPage()],
  },
  repliedMaybe: {
    expectedText: 'Fingers crossed',
    steps: [saveAnswer('maybe'), openPage(), tapText('Change my reply')],
  },
  repliedNo: { expectedText: 'You’ll be missed', steps: [saveAnswer('no'), openPage()] },
  invalidReply: {
    expectedText: 'Enter a number from 0 to 20',
    steps: [openForm, enterInvalidCount, sendReply],
  },
  rateLimitedReply: {
    expectedText: 'That’s a lot of changes',
    steps: [exhaustLimit, openForm, sendReply],
  },
  lateReply: {
    expectedText: 'replies had already closed',
    steps: [openForm, advanceDays(11), sendReply],
  },
  unsavedReply: { expectedText: 'We couldn’t save that', steps: [openForm, failReads, sendReply] },
  past: {
    expectedText: 'This event has ended',
    steps: [saveAnswer('yes'), advanceDays(30), openPage()],
  },
  cancelled: { expectedText: 'This event is cancelled', steps: [samples.cancelEvent, openPage()] },
  optOut: { expectedText: 'Stop these emails?', steps: [openPage('/opt-out')] },
  optedOut: { expectedText: 'You’ve opted out', steps: [postOptOut, openPage('/opt-out')] },
  notFound: { expectedText: 'This link is no longer available', steps: [openPage('0')] },
  serverError: { expectedText: 'The problem is on our side', steps: [failReads, openPage()] },
  eventTools: {
    expectedText: 'Earlier messages',
    event: { ...EVENT_WITH_OPTIONS, guests: samples.buildClassGuests() },
    steps: [samples.addGuestActivity, openPage()],
  },
  takenItem: {
    expectedText: 'Dismiss',
    event: { guests: samples.buildClassGuests().slice(0, 2) },
    steps: [claimTakenItem],
  },
  declinedAndMuted: {
    expectedText: 'If you can come after all',
    steps: [addPotluckItem, saveAnswer('no'), muteGuest, openPage()],
  },
  latePost: {
    expectedText: 'Voting is closed',
    event: { guests: samples.buildClassGuests().slice(0, 4) },
    steps: [samples.addGuestActivity, openPage(), advanceDays(11), sendPost],
  },
  unsavedPost: {
    expectedText: 'Is there parking nearby?',
    steps: [openPage(), failReads, sendPost],
  },
  changed: { expectedText: 'What’s changed', steps: [samples.editEvent, openPage()] },
  saveTheDate: {
    expectedText: 'There’s no need to reply yet',
    event: { ...samples.SAVE_THE_DATE, rsvpDeadline: null },
    steps: [openPage()],
  },
  card: { expectedText: 'Save this card', steps: [openCard] },
  eventLink: { expectedText: 'Can you come?', event: EVENT_WITH_OPTIONS, steps: [openEventLink()] },
  invalidJoin: {
    expectedText: 'Please check it and try again',
    event: EVENT_WITH_OPTIONS,
    steps: [openEventLink(), joinEvent('maya@')],
  },
  unsavedJoin: {
    expectedText: 'We couldn’t save that',
    steps: [openEventLink(), failReads, joinEvent('maya@example.com')],
  },
  knownContact: {
    expectedText: 'You’re already on the list',
    steps: [openEventLink(), joinEvent('aisha@example.com')],
  },
  closedLink: { expectedText: 'This link is closed', steps: [openEventLink('close')] },
  deletionCode: { expectedText: 'Enter the code we sent', steps: [requestDeletionCode] },
  deletionConfirmation: {
    expectedText: 'Nothing has been deleted yet',
    steps: [requestDeletionCode, enterDeletionCode, confirmDeletion('no')],
  },
};

/** Leaves `page`, which needs `hasTouch`, in the state `name`. Each call needs a new `server`. */
export async function openPageState(page: Page, server: TestServer, name: string) {
  const { expectedText, event, steps } = PAGE_STATES[name];
  const invitation = await createInvitation(server, {
    rsvpDeadline: '2027-05-11T03:59:59.999Z',
    ...event,
  });
  for (const runStep of steps) await runStep({ page, server, invitation });
  await page.getByText(expectedText).waitFor();
}
