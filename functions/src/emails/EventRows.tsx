/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatSchedule, formatTimeRange, getGuestDateStyle } from '@/domain/dateFormat';
import { formatHostedBy, formatReplyRequest } from '@/domain/guestText';
import { joinLines } from '@/domain/joinLines';
import { RSVP_ANSWERS } from '@/domain/rsvp';
import { getTimeZoneLabel } from '@/domain/timeZones';
import { getEventFront } from '@/functions/src/cardImages/personalizedCard';
import type { Theme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import {
  ButtonCell,
  Lines,
  Link,
  PrimaryButton,
  Row,
  SERIF_FONTS,
  Table,
  Text,
} from './EmailParts';
import {
  formatEmailGreeting,
  formatSaveTheDateNote,
  type EventEmailProps,
} from './eventEmailProps';
import * as urls from '@/functions/src/guestPages/guestUrls';

type RowProps = EventEmailProps & { theme: Theme };

const CARD_WIDTH = 360;
const CARD_STYLE = {
  display: 'block',
  maxWidth: '100%',
  border: 0,
  boxShadow: '0 8px 18px -6px rgba(0, 0, 0, 0.4)',
};
const ITALIC_STYLE = { fontFamily: SERIF_FONTS, fontStyle: 'italic' };
const TITLE_STYLE = {
  margin: '4px 0 12px',
  fontFamily: SERIF_FONTS,
  fontWeight: 400,
  lineHeight: '120%',
};

/** Keeps the time in one piece, so that "May 15, 2" never stands above "to 4 PM". */
function ScheduleText({ event }: Pick<RowProps, 'event'>): JSX.Element {
  const schedule = formatSchedule(event, getGuestDateStyle(event));
  if (event.allDayDate) return <>{schedule}</>;
  const time = formatTimeRange(event);
  const [before, after] = schedule.split(time);
  return (
    <>
      {before}
      <span style={{ display: 'inline-block', textDecoration: 'inherit' }}>{time}</span>
      {after}
    </>
  );
}

export function SummaryRow(props: RowProps): JSX.Element {
  const { event, theme } = props;
  const schedule = <ScheduleText event={event} />;
  return (
    <Row style={{ padding: '26px 20px 18px', borderTop: `6px solid ${theme.envelope}` }}>
      <Text size={17} color={theme.muted} style={ITALIC_STYLE}>
        {formatEmailGreeting(props)}
      </Text>
      <Text tag="h1" size={30} color={theme.text} style={TITLE_STYLE}>
        <Lines text={joinLines(event.title)} />
      </Text>
      <Text size={16} color={theme.text}>
        <b>{event.status === 'cancelled' ? <s>{schedule}</s> : schedule}</b>{' '}
        <span style={{ color: theme.muted, fontSize: '13px', whiteSpace: 'nowrap' }}>
          {!event.allDayDate && getTimeZoneLabel(event.timeZone)}
        </span>
        <br />
        <Lines text={joinLines(event.location, ', ')} />
      </Text>
      <Text size={16} color={theme.muted}>
        {formatHostedBy(event)}
      </Text>
    </Row>
  );
}

export function AnswerRow({ event, message, pageUrl, theme }: RowProps): JSX.Element {
  const isAskedByGreeting = message.kind === 'invitation' || message.kind === 'followUp';
  const primary = { width: '42%', color: '#ffffff', fillColor: theme.envelope };
  const secondary = { width: '29%', color: theme.envelope, fillColor: theme.paper };
  return (
    <Row style={{ padding: '0 17px 24px' }}>
      {!isAskedByGreeting && (
        <Text size={19} color={theme.text} style={{ margin: '0 0 10px', fontFamily: SERIF_FONTS }}>
          {translate('guestPage:reply.question')}
        </Text>
      )}
      <Table style={{ maxWidth: `${CARD_WIDTH}px` }}>
        <tr>
          {RSVP_ANSWERS.map((answer) => (
            <ButtonCell
              {...(answer === 'yes' ? primary : secondary)}
              href={urls.getAnswerUrl(pageUrl, answer)}
              borderColor={theme.envelope}
            >
              {translate(`guestPage:answers.${answer}`)}
            </ButtonCell>
          ))}
        </tr>
      </Table>
      <Text size={14} color={theme.muted} style={{ margin: '10px 0 0' }}>
        {formatReplyRequest(event)}
        <br />
        {translate('email:event.noAccount')}
      </Text>
    </Row>
  );
}

/** The main action of a message that asks for no reply. */
export function PageLinkRow({ event, pageUrl, theme }: RowProps): JSX.Element {
  const note = formatSaveTheDateNote(event);
  return (
    <Row style={{ padding: '0 17px 24px' }}>
      <PrimaryButton href={pageUrl} color={theme.envelope}>
        {translate(`email:event.open.${event.kind}`)}
      </PrimaryButton>
      {note && (
        <Text size={14} color={theme.muted} style={{ margin: '10px 0 0' }}>
          {note}
        </Text>
      )}
    </Row>
  );
}

/** The image has no height and a styled `alt`, so with images off it collapses to a caption. */
export function CardRow({ event, design, pageUrl, theme }: RowProps): JSX.Element {
  return (
    <Row style={{ backgroundColor: theme.backdrop }}>
      <a href={pageUrl} style={{ textDecoration: 'none' }}>
        <img
          src={urls.getCardImageUrl(pageUrl, getEventFront(event, design), 'card.jpg')}
          alt={design.altText}
          width={CARD_WIDTH}
          style={{ ...CARD_STYLE, ...ITALIC_STYLE, color: theme.text }}
        />
      </a>
    </Row>
  );
}

export function DetailsRow({
  event,
  message,
  asksForReply,
  pageUrl,
  theme,
}: RowProps): JSX.Element {
  const paragraphStyle = { margin: '0 12px 14px', fontFamily: SERIF_FONTS };
  return (
    <Row style={{ padding: '26px 8px 16px' }}>
      {message.kind === 'invitation' && message.note && (
        <Text size={18} color={theme.envelope} style={{ ...paragraphStyle, ...ITALIC_STYLE }}>
          <Lines text={message.note} />
        </Text>
      )}
      {event.details && (
        <Text size={18} color={theme.text} style={paragraphStyle}>
          <Lines text={event.details} />
        </Text>
      )}
      <Text size={14} color={theme.text}>
        {asksForReply && (
          <Link href={pageUrl} color={theme.envelope}>
            {translate(`email:event.open.${event.kind}`)}
          </Link>
        )}{' '}
        <Link href={urls.getCalendarFileUrl(pageUrl)} color={theme.envelope}>
          {translate('guestPage:facts.addToCalendar')}
        </Link>{' '}
        {event.location && (
          <Link href={urls.getDirectionsUrl(event)} color={theme.envelope}>
            {translate('guestPage:facts.directions')}
          </Link>
        )}
      </Text>
    </Row>
  );
}
