/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import { useRequestContext } from 'hono/jsx-renderer';
import { createStylesheet } from '@/functions/src/guestPages/styles/stylesheet';
import type { Theme } from '@/functions/src/guestPages/theme';
import { i18n } from '@/locales/i18n';

export interface DocumentProps {
  title: string;
  theme: Theme;
  /** CSS that follows the styles which all pages share. */
  styles: string;
  head?: Child;
  children: Child;
}

/** A page without a script, which search engines may index. */
export function BaseDocument({ title, theme, styles, head, children }: DocumentProps): JSX.Element {
  const nonce = useRequestContext<object>().get('secureHeadersNonce');
  return (
    <html lang={i18n.language}>
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <title>{title}</title>
        <meta name="theme-color" content={theme.backdrop} />
        {/* An empty icon prevents a request for /favicon.ico. */}
        <link rel="icon" href="data:," />
        {head}
        <style nonce={nonce}>{raw(createStylesheet(theme, styles))}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}
