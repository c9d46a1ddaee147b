/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { DesignDocument } from '@/domain/design';
import { getLinkPreviewUrl } from '@/domain/designUrls';
import { LINK_PREVIEW_SIZE } from '@/functions/src/images/drawLinkPreview';
import { translate } from '@/locales/i18n';

interface LinkPreviewTagsProps {
  title: string;
  description: string;
  design: DesignDocument;
  pageUrl: string;
  catalogueUrl: string;
}

/** Messaging services fetch and keep these, so they must hold no guest, location or photo. */
export function LinkPreviewTags({
  title,
  description,
  design,
  pageUrl,
  catalogueUrl,
}: LinkPreviewTagsProps): JSX.Element {
  return (
    <>
      <meta property="og:type" content="website" />
      <meta property="og:site_name" content={translate('guestPage:brandName')} />
      <meta property="og:title" content={title} />
      <meta property="og:description" content={description} />
      <meta property="og:url" content={pageUrl} />
      <meta property="og:image" content={getLinkPreviewUrl(catalogueUrl, design)} />
      <meta property="og:image:width" content={String(LINK_PREVIEW_SIZE.width)} />
      <meta property="og:image:height" content={String(LINK_PREVIEW_SIZE.height)} />
      <meta name="twitter:card" content="summary_large_image" />
    </>
  );
}
