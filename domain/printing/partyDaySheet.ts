import { html } from 'hono/html';
import { listAnswerLines } from '@/domain/answers';
import { formatPhone } from '@/domain/contactChannels';
import { formatSchedule } from '@/domain/dateFormat';
import type { PublishedEvent } from '@/domain/event';
import type { Guest } from '@/domain/guest';
import { formatHeadcount } from '@/domain/guestListing';
import { joinLines } from '@/domain/joinLines';
import {
  describeAllergyCoverage,
  getFamilyName,
  getPhoneForDay,
  type PartyDay,
} from '@/domain/partyDay';
import { translate } from '@/locales/i18n';
import { renderPrintDocument, type Markup } from './printDocument';

const STYLES = `
h1 { font-size: 18pt; }
h2 { font-size: 13pt; }
section { margin: 5mm 0; padding: 3mm 4mm; border: 0.6mm solid #b9232f; border-radius: 3mm; }
section p { margin-top: 1.5mm; }
section h2, strong { color: #b9232f; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 2mm; border-bottom: 0.2mm solid #bbb; text-align: left; vertical-align: top; }
tr { break-inside: avoid; }
.box { width: 5mm; height: 5mm; border: 0.3mm solid; border-radius: 1mm; }
.phone { white-space: nowrap; }`;

function formatPhoneForDay(guest: Guest, region: string | null): string {
  return formatPhone(getPhoneForDay(guest) ?? '', region);
}

function renderAllergy(guest: Guest, region: string | null): Markup {
  return html`<p>
    <b>${getFamilyName(guest, region)}:</b> <strong>${guest.answers.allergies}</strong> ·
    ${guest.name} ${formatPhoneForDay(guest, region)}
  </p>`;
}

function renderRow(guest: Guest, { replyOptions }: PublishedEvent, region: string | null): Markup {
  // The other columns hold the children's names and the number.
  const answerLines = listAnswerLines(
    { ...guest.answers, childNames: '', dayPhone: null },
    { ...replyOptions, asksChildNames: false },
    region,
  );
  return html`<tr>
    <td><div class="box">${guest.arrivedAt ? '✓' : ''}</div></td>
    <td><b>${getFamilyName(guest, region)}</b><br />${guest.answers.childNames && guest.name}</td>
    <td>${translate(`common:rsvp.${guest.rsvp}`)}<br />${formatHeadcount(guest)}</td>
    <td class="phone">${formatPhoneForDay(guest, region)}</td>
    <td>
      ${answerLines.map(({ label, value }) => html`<p>${label}: ${value ?? translate('replies:answers.unanswered')}</p>`)}<i
        >${guest.note}</i
      >
    </td>
  </tr>`;
}

/** Returns the printable list of a party's guests, with allergies first. */
export function renderPartyDaySheet(
  event: PublishedEvent,
  plan: PartyDay,
  region: string | null,
): Promise<string> {
  const { name, party, phone, notes } = translate('partyDay:columns', { returnObjects: true });
  return renderPrintDocument(
    event.title,
    STYLES,
    html`<h1>${joinLines(event.title)}</h1>
      <p>${formatSchedule(event, 'long')} · ${joinLines(event.location, ', ')}</p>
      <section>
        <h2>${translate('partyDay:allergies', { count: plan.allergicGuests.length })}</h2>
        ${plan.allergicGuests.map((guest) => renderAllergy(guest, region))}
        <p>${describeAllergyCoverage(plan, event.replyOptions)}</p>
      </section>
      <table>
        <thead>
          <tr>
            ${['', name, party, phone, notes].map((heading) => html`<th>${heading}</th>`)}
          </tr>
        </thead>
        ${plan.expectedGuests.map((guest) => renderRow(guest, event, region))}
      </table>`,
  );
}
