import { html, raw } from 'hono/html';
import QRCode from 'qrcode';
import { formatSchedule } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import { formatReplyRequest } from '@/domain/guestText';
import { joinLines } from '@/domain/joinLines';
import { translate } from '@/locales/i18n';
import { renderPrintDocument, type Markup } from './printDocument';

const INVITATIONS_PER_SHEET = 4;

/** Two rows fit on both Letter and A4 paper. */
const STYLES = `
body { display: grid; grid-template-columns: 1fr 1fr; max-width: 196mm; }
article { display: flex; flex-direction: column; gap: 3mm; min-height: 0; aspect-ratio: 4 / 5; padding: 5mm; border: 0.2mm dashed #aaa; break-inside: avoid; }
img { flex: 1; min-height: 0; width: 100%; object-fit: contain; }
footer { display: flex; align-items: center; gap: 2mm; font-size: 8pt; }
svg { flex: none; width: 30mm; }
h1 { font-size: 10pt; }`;

/** Returns a page of invitations to cut apart, each with the QR code of `linkUrl`. */
export async function renderInvitationSheet(
  event: PublishedEvent,
  linkUrl: string,
): Promise<string> {
  const qrCode = await QRCode.toString(linkUrl, { type: 'svg', margin: 2 });
  // The server redirects any content hash to the current image.
  const imageUrl = `${linkUrl}/images/${event.version}/card.jpg`;
  const invitation = html`<article>
    <img src="${imageUrl}" alt="" />
    <footer>
      ${raw(qrCode)}
      <div>
        <h1 dir="auto">${joinLines(event.title)}</h1>
        <p>${formatSchedule(event, 'short')}</p>
        <p dir="auto">${joinLines(event.location, ', ')}</p>
        <p><b>${translate('share:scan')}.</b> ${formatReplyRequest(event)}</p>
      </div>
    </footer>
  </article>`;
  return renderPrintDocument(
    event.title,
    STYLES,
    html`${Array<Markup>(INVITATIONS_PER_SHEET).fill(invitation)}`,
  );
}
