/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { joinLines } from '@/domain/joinLines';
import { getOpenedUrl, getOptOutUrl } from '@/functions/src/guestPages/guestUrls';
import { createInvitationStyles } from '@/functions/src/guestPages/styles/stylesheet';
import { createTheme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { ActionAlert } from './ActionAlert';
import { BoardSection } from './BoardSection';
import { CardStage } from './CardStage';
import { ChangeList } from './ChangeList';
import { Document } from './Document';
import { EventFacts } from './EventFacts';
import { HostSection } from './HostSection';
import { LinkPreviewTags } from './LinkPreviewTags';
import { Logo } from './Logo';
import { PollsSection } from './PollsSection';
import { PotluckSection } from './PotluckSection';
import { ReplySection } from './ReplySection';
import type { InvitationView } from './viewModels';

const LONG_TITLE_LENGTH = 45;

export function InvitationPage(view: InvitationView): JSX.Element {
  const { event, guest, design, pageUrl } = view;
  const title = joinLines(event.title);
  return (
    <Document
      title={title}
      theme={createTheme(design.colors)}
      styles={createInvitationStyles(design)}
      head={<LinkPreviewTags {...view} />}
    >
      <main data-opened-url={guest.openedAt ? undefined : getOpenedUrl(pageUrl)}>
        <CardStage {...view} />
        <div class="content">
          <h1 class={title.length > LONG_TITLE_LENGTH ? 'long' : undefined}>
            <bdi>{title}</bdi>
          </h1>
          <EventFacts {...view} />
          <ChangeList {...view} />
          <ReplySection {...view} />
          <HostSection {...view} />
          {event.status !== 'cancelled' && (
            <>
              <PotluckSection {...view} />
              <PollsSection {...view} />
            </>
          )}
          <BoardSection {...view} />
          <ActionAlert {...view} />
        </div>
      </main>
      <footer>
        <Logo size={36} />
        <small>{translate('guestPage:footer.sentWith')}</small>
        <a class="link" href={getOptOutUrl(pageUrl)}>
          {translate(`guestPage:optOut.${guest.channel}.link`)}
        </a>
      </footer>
    </Document>
  );
}
