/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { html, raw } from 'hono/html';
import type { Child } from 'hono/jsx';
import type { Theme } from '@/functions/src/guestPages/theme';
import { i18n } from '@/locales/i18n';
import { Table } from './EmailParts';

interface EmailLayoutProps {
  title: string;
  /** Shown beside the subject in the list of messages. */
  previewText: string;
  theme: Theme;
  /** In pixels. */
  maxWidth: number;
  /** `Row` elements. */
  children: Child;
}

export function EmailLayout({
  title,
  previewText,
  theme,
  maxWidth,
  children,
}: EmailLayoutProps): JSX.Element {
  return (
    <html lang={i18n.language}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="color-scheme" content="only light" />
        <title>{title}</title>
      </head>
      <body style={{ margin: 0, backgroundColor: theme.tint }}>
        <div style={{ display: 'none', msoHide: 'all' }}>{previewText}</div>
        <Table>
          <tr>
            <td align="center" style={{ padding: '16px 8px', backgroundColor: theme.tint }}>
              {/* Outlook for Windows ignores max-width. */}
              {raw(
                `<!--[if mso]><table role="presentation" width="${maxWidth}"><tr><td><![endif]-->`,
              )}
              <div style={{ maxWidth: `${maxWidth}px`, borderRadius: '12px', overflow: 'hidden' }}>
                <Table style={{ backgroundColor: theme.paper }}>{children}</Table>
              </div>
              {raw('<!--[if mso]></td></tr></table><![endif]-->')}
            </td>
          </tr>
        </Table>
      </body>
    </html>
  );
}

export async function renderEmailHtml(email: JSX.Element): Promise<string> {
  return String(await html`<!doctype html>${email}`);
}
