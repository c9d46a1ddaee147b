import { buildEmailRecipient, buildSmsRecipient } from '@/tests/support/builders';
import { createTestServer } from './createTestServer';
import { createInvitation, fetchPage, getText } from './guestPages';

/** Sends an event with `contentJson` and prints, as JSON, everything that its guests can read. */
async function printInvitation(contentJson: string) {
  const server = await createTestServer();
  const guests = [buildEmailRecipient(), buildSmsRecipient()];
  const { pageUrl } = await createInvitation(server, { ...JSON.parse(contentJson), guests });
  await server.runDeliveryJobs();

  const texts = {
    ...Object.fromEntries(
      server.relay.messages.map(({ channel, html, text }) => [channel, html || text]),
    ),
    page: getText(await fetchPage(pageUrl)),
    calendar: await (await fetch(`${pageUrl}/event.ics`)).text(),
  };
  console.log(JSON.stringify(texts));
  await server.close();
}

void printInvitation(process.argv[2]);
