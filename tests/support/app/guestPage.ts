import { parse } from 'node-html-parser';
import { getAddress, type Recipient } from '@/domain/recipient';
import { waitForMessage } from './inbox';
import { fetchFromTest } from './network';

interface Reply {
  rsvp: 'yes' | 'maybe' | 'no';
  adults?: number;
  kids?: number;
  note?: string;
}

/** Opens the link in the invitation of `guest`, enters `reply` in the page's form and submits it. */
export async function replyAsGuest(guest: Recipient, reply: Reply) {
  const { text } = await waitForMessage(getAddress(guest));
  const page = await fetchFromTest(/http\S+/.exec(text)![0]);
  const answer = parse(await page.text()).querySelector(`[name=rsvp][value=${reply.rsvp}]`)!;
  const form = answer.closest('form')!;

  const fields = new URLSearchParams();
  for (const field of form.querySelectorAll('input:not([type=radio]), textarea'))
    fields.set(field.attributes.name, field.attributes.value ?? field.text);
  for (const [name, value] of Object.entries(reply)) fields.set(name, String(value));

  await fetchFromTest(form.attributes.action, {
    method: form.attributes.method,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: fields.toString(),
  });
}
