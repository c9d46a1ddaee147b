/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import type { Child } from 'hono/jsx';
import { MESSAGE_STYLES } from '@/functions/src/guestPages/styles/message';
import { BRAND_THEME } from '@/functions/src/guestPages/theme';
import { translate } from '@/locales/i18n';
import { Document } from './Document';
import { Logo } from './Logo';

interface MessagePageProps {
  heading: string;
  children: Child;
}

export function MessagePage({ heading, children }: MessagePageProps): JSX.Element {
  return (
    <Document title={heading} theme={BRAND_THEME} styles={MESSAGE_STYLES}>
      <main>
        <span class="seal">
          <Logo size={44} color="#fff" />
        </span>
        <h1>{heading}</h1>
        {children}
      </main>
      <footer>{translate('guestPage:brandName')}</footer>
    </Document>
  );
}
