import { randomUUID } from 'node:crypto';
import { parse } from 'node-html-parser';
import QRCode from 'qrcode';
import { planPartyDay } from '@/domain/partyDay';
import { buildPublishedEvent } from '@/tests/support/builders';
import { buildRepliedGuest } from '@/tests/support/replyBuilders';
import { renderInvitationSheet } from './invitationSheet';
import { renderPartyDaySheet } from './partyDaySheet';

const USER_TEXT = '</title><script>"Ava" & Mia <3 🎉</script>';
const LINK_URL = 'https://example.com/event/0123456789abcdef0123456789abcdef';
const EVENT = buildPublishedEvent({ title: USER_TEXT, location: USER_TEXT, hostName: USER_TEXT });

function countUserTexts(element) {
  return element.text.split(USER_TEXT).length - 1;
}

describe('the sheet of invitations', () => {
  it("has four with the link's QR code", async () => {
    const qrCode = await QRCode.toString(LINK_URL, { type: 'svg', margin: 2 });

    expect((await renderInvitationSheet(EVENT, LINK_URL)).split(qrCode).length - 1).toBe(4);
  });

  it("shows the title, location and host's name as text", async () => {
    const page = parse(await renderInvitationSheet(EVENT, LINK_URL));

    expect(countUserTexts(page.querySelector('article'))).toBe(3);
    expect(page.querySelector('script')).toBeNull();
  });
});

describe('the party-day sheet', () => {
  const renderSheet = async (guests) =>
    parse(await renderPartyDaySheet(EVENT, planPartyDay(guests), 'US'));

  it('starts with each allergy and the number to call', async () => {
    const page = await renderSheet([
      buildRepliedGuest({ childNames: 'Zuri', allergies: 'Peanuts', dayPhone: '+12025550143' }),
    ]);

    expect(page.querySelector('section p').text).toMatch(
      /Zuri: Peanuts ·\s+Aisha Bello \(202\) 555-0143/,
    );
  });

  it("shows a guest's name, answers and note as text", async () => {
    const custom = [{ questionId: randomUUID(), question: USER_TEXT, answer: USER_TEXT }];

    const page = await renderSheet([
      buildRepliedGuest(
        { childNames: USER_TEXT, allergies: USER_TEXT, custom },
        { name: USER_TEXT, note: USER_TEXT },
      ),
    ]);

    expect(countUserTexts(page.querySelector('table'))).toBe(6);
    expect(page.querySelector('script')).toBeNull();
  });
});
