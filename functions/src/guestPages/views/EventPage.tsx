/** @jsxImportSource hono/jsx */
import type { Child } from 'hono/jsx';
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatSchedule, getGuestDateStyle } from '@/domain/dateFormat';
import type { Guest } from '@/domain/guest';
import { joinLines } from '@/domain/joinLines';
import { getEventFront } from '@/functions/src/cardImages/personalizedCard';
import { getOpenedUrl } from '@/functions/src/guestPages/guestUrls';
import { createInvitationStyles } from '@/functions/src/guestPages/styles/stylesheet';
import { createTheme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { CardStage } from './CardStage';
import { Document } from './Document';
import { EventFacts } from './EventFacts';
import { LinkPreviewTags } from './LinkPreviewTags';
import { PageFooter } from './PageFooter';
import type { EventView } from './viewModels';

const LONG_TITLE_LENGTH = 45;

interface EventPageProps extends EventView {
  /** The reader, if the link identifies one. */
  guest?: Guest;
  isAnimated: boolean;
  children: Child;
}

/** The envelope, the card and the facts of an event, above `children`. */
export function EventPage({ guest, isAnimated, children, ...view }: EventPageProps): JSX.Element {
  const { event, design, pageUrl } = view;
  const title = joinLines(event.title);
  return (
    <Document
      title={title}
      theme={createTheme(design.colors)}
      styles={createInvitationStyles(design)}
      head={
        <LinkPreviewTags
          {...view}
          title={title}
          description={formatSchedule(event, getGuestDateStyle(event))}
        />
      }
    >
      <main data-opened-url={guest && !guest.openedAt ? getOpenedUrl(pageUrl) : undefined}>
        <CardStage
          card={getEventFront(event, design)}
          pageUrl={pageUrl}
          address={
            joinLines(guest?.name ?? '') || translate(`guestPage:envelopeWithoutName.${event.kind}`)
          }
          isAnimated={isAnimated}
          banner={
            event.status === 'cancelled'
              ? translate('guestPage:closed.cancelled.banner')
              : undefined
          }
        />
        <div class="content">
          <h1 class={title.length > LONG_TITLE_LENGTH ? 'long' : undefined}>
            <bdi>{title}</bdi>
          </h1>
          <EventFacts {...view} />
          {children}
        </div>
      </main>
      <PageFooter pageUrl={pageUrl} channel={guest?.channel} />
    </Document>
  );
}
