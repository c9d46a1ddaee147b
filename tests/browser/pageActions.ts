import type { Page } from '@playwright/test';
import { HOST, type TestServer } from '@/tests/support/server/createTestServer';

export function getAnswer(page: Page, name: 'Yes' | 'Maybe' | 'No') {
  return page.getByRole('radio', { name, exact: true });
}

/** Taps a submit button and waits until the next page has loaded. */
export async function submitForm(page: Page, name = 'Send reply') {
  await Promise.all([page.waitForEvent('load'), page.getByRole('button', { name }).tap()]);
}

export async function submitJoinForm(page: Page, contact: string) {
  await getAnswer(page, 'Yes').tap();
  await page.getByLabel('Your name').fill('Maya Alvarez');
  await page.getByLabel('Email or mobile number').fill(contact);
  await submitForm(page);
}

export async function submitPost(page: Page, body: string) {
  await page.getByLabel('Write to everyone').fill(body);
  await submitForm(page, 'Post');
}

export async function submitDeletionEmail(page: Page) {
  await page.getByLabel('Email').fill(HOST.email);
  await submitForm(page, 'Email me a code');
}

export async function submitDeletionCode(page: Page, { relay }: TestServer) {
  await page.getByLabel('6-digit code').fill(/\d{6}/.exec(relay.messages.at(-1)!.subject)![0]);
  await submitForm(page, 'Continue');
}

export async function submitDeletionConfirmation(page: Page, confirmation: string) {
  await page.getByLabel('Type DELETE to confirm').fill(confirmation);
  await submitForm(page, 'Delete my account');
}
