/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { formatSchedule, getGuestDateStyle } from '@/domain/dateFormat';
import { joinLines } from '@/domain/joinLines';
import { getLinkPreviewUrl } from '@/functions/src/catalogue/designUrls';
import { LINK_PREVIEW_SIZE } from '@/functions/src/images/drawLinkPreview';
import { translate } from '@/locales/i18n';
import type { InvitationView } from './viewModels';

/** Messaging services fetch and keep these, so they name neither the guest nor the location. */
export function LinkPreviewTags({
  event,
  design,
  pageUrl,
  catalogueUrl,
}: InvitationView): JSX.Element {
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={translate('guestPage:brandName')} />
      <meta property="og:title" content={joinLines(event.title)} />
      <meta property="og:description" content={formatSchedule(event, getGuestDateStyle(event))} />
      <meta property="og:url" content={pageUrl} />
      <meta property="og:image" content={getLinkPreviewUrl(catalogueUrl, design)} />
      <meta property="og:image:width" content={String(LINK_PREVIEW_SIZE.width)} />
      <meta property="og:image:height" content={String(LINK_PREVIEW_SIZE.height)} />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}
