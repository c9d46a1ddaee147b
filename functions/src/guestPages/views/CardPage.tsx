/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatCardSubject, getAddresseeName, getCardLetter } from '@/domain/card';
import type { DesignDocument } from '@/domain/design';
import { getGreetingCardFront } from '@/functions/src/cardImages/personalizedCard';
import type { AddressedCard } from '@/functions/src/cards/readAddressedCard';
import { getKeepsakeUrl, getMailtoUrl, getOpenedUrl } from '@/functions/src/guestPages/guestUrls';
import { createCardPageStyles } from '@/functions/src/guestPages/styles/stylesheet';
import { createTheme } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { CardStage } from './CardStage';
import { Document } from './Document';
import { LinkPreviewTags } from './LinkPreviewTags';
import { PageFooter } from './PageFooter';

const LONG_SIGNATURE_LENGTH = 20;

interface CardPageProps extends AddressedCard {
  design: DesignDocument;
  pageUrl: string;
  catalogueUrl: string;
}

export function CardPage(props: CardPageProps): JSX.Element {
  const { card, recipient, design, pageUrl } = props;
  const title = formatCardSubject(card);
  const letter = getCardLetter(card, recipient);
  return (
    <Document
      title={title}
      theme={createTheme(design.colors)}
      styles={createCardPageStyles(design)}
      head={<LinkPreviewTags {...props} title={title} description={translate('email:card.open')} />}
    >
      <main data-opened-url={recipient.openedAt ? undefined : getOpenedUrl(pageUrl)}>
        <CardStage
          card={getGreetingCardFront(props, design)}
          pageUrl={pageUrl}
          address={getAddresseeName(card, recipient) || translate('email:card.unnamed')}
          isAnimated
        />
        <div class="content letter">
          <h1>{letter.salutation}</h1>
          {letter.body && <p class="prose">{letter.body}</p>}
          <p
            class={card.senderName.length > LONG_SIGNATURE_LENGTH ? 'signature long' : 'signature'}
            dir="auto"
          >
            {card.senderName}
          </p>
          <div class="actions">
            <a class="button compact" href={getKeepsakeUrl(pageUrl)} download>
              {translate('guestPage:card.save')}
            </a>
            <a
              class="button compact primary"
              href={getMailtoUrl(card.senderEmail, translate('guestPage:card.replySubject'))}
            >
              {translate('guestPage:card.reply')}
            </a>
          </div>
        </div>
      </main>
      <PageFooter pageUrl={pageUrl} channel={recipient.channel} />
    </Document>
  );
}
