import type { Page } from '@playwright/test';
import { DAY_MS } from '@/domain/primitives';
import { exhaustFormLimit, postForm, postReply } from '@/tests/support/server/guestPages';
import { submitForm, type Fixtures } from './fixtures';

type Step = (fixtures: Fixtures & { page: Page }) => unknown;

const openPage =
  (suffix = ''): Step =>
  ({ page, invitation }) =>
    page.goto(invitation.pageUrl + suffix);
const tapText =
  (text: string): Step =>
  ({ page }) =>
    page.getByText(text).tap();
const saveAnswer =
  (rsvp: string): Step =>
  ({ invitation }) =>
    postReply(invitation.pageUrl, { rsvp, note: 'Thank you!' });
const advanceDays =
  (dayCount: number): Step =>
  ({ server }) =>
    server.clock.advance(dayCount * DAY_MS);

const openForm = openPage('?rsvp=yes');
const sendReply: Step = ({ page }) => submitForm(page);
const enterInvalidCount: Step = ({ page }) =>
  page.getByRole('textbox', { name: 'Adults' }).fill('99');
const exhaustLimit: Step = ({ server, invitation }) => exhaustFormLimit(server, invitation.pageUrl);
const postOptOut: Step = ({ invitation }) => postForm(`${invitation.pageUrl}/opt-out`);
const cancelEvent: Step = ({ server, invitation }) =>
  server.database.events.doc(invitation.eventId).update({ status: 'cancelled' });
const failReads: Step = ({ server }) => {
  server.firestore.getAll = () => Promise.reject(new Error('Simulated Firestore outage'));
};

/** The steps that lead to each state of the pages, keyed by text that identifies the state. */
export const PAGE_STATES: Record<string, Step[]> = {
  'Google Calendar': [openPage(), tapText('Add to calendar')],
  'A note for Dana': [openForm],
  'See you there': [saveAnswer('yes'), openPage()],
  'Fingers crossed': [saveAnswer('maybe'), openPage(), tapText('Change my reply')],
  'You’ll be missed': [saveAnswer('no'), openPage()],
  'Enter a number from 0 to 20': [openForm, enterInvalidCount, sendReply],
  'That’s a lot of changes': [exhaustLimit, openForm, sendReply],
  'replies had already closed': [openForm, advanceDays(11), sendReply],
  'We couldn’t save that': [openForm, failReads, sendReply],
  'This event has ended': [saveAnswer('yes'), advanceDays(30), openPage()],
  'This event is cancelled': [cancelEvent, openPage()],
  'Stop these emails?': [openPage('/opt-out')],
  'You’ve opted out': [postOptOut, openPage('/opt-out')],
  'We can’t find that invitation': [openPage('0')],
  'The problem is on our side': [failReads, openPage()],
};
