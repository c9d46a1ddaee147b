import { parse } from 'node-html-parser';
import { getAddress, type Recipient } from '@/domain/recipient';
import { waitForMessage } from './inbox';
import { fetchFromTest } from './network';

type FormValues = Record<string, string | number>;

export function extractUrl(text: string) {
  return /http\S+/.exec(text)![0];
}

export async function fetchPage(url: string) {
  return parse(await (await fetchFromTest(url)).text());
}

/** Opens the link in the message of `recipient` at `messageIndex`. */
export async function openGuestPage(recipient: Recipient, messageIndex = 0) {
  const { text } = await waitForMessage(getAddress(recipient), messageIndex);
  return fetchPage(extractUrl(text));
}

/** Enters `values` in the form of `page` that has all of their fields. Rejects if it is refused. */
export async function submitForm(page: ReturnType<typeof parse>, values: FormValues) {
  const names = Object.keys(values);
  const form = page
    .querySelectorAll('form')
    .find((candidate) => names.every((name) => candidate.querySelector(`[name=${name}]`)));
  if (!form) throw new Error(`The page has no form with the fields ${names.join(', ')}`);

  const fields = new URLSearchParams();
  for (const field of form.querySelectorAll('input:not([type=radio], [type=checkbox]), textarea'))
    fields.set(field.attributes.name, field.attributes.value ?? field.text);
  for (const [name, value] of Object.entries(values)) fields.set(name, String(value));

  const response = await fetchFromTest(form.attributes.action, {
    method: form.attributes.method,
    headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
    body: fields.toString(),
  });
  await response.text();
}

export async function replyAsGuest(guest: Recipient, reply: FormValues) {
  await submitForm(await openGuestPage(guest), reply);
}
