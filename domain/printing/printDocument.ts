import { html, raw } from 'hono/html';

/** Markup in which every interpolated string has been escaped. */
export type Markup = ReturnType<typeof html>;

const BASE_STYLES = `
@page { margin: 10mm; }
* { box-sizing: border-box; margin: 0; }
body { color: #17131f; font: 10pt/1.35 -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }`;

export async function renderPrintDocument(
  title: string,
  styles: string,
  body: Markup,
): Promise<string> {
  return String(
    await html`<!doctype html>
      <html>
        <head>
          <meta charset="utf-8" />
          <meta name="viewport" content="width=device-width" />
          <title>${title}</title>
          ${raw(`<style>${BASE_STYLES}${styles}</style>`)}
        </head>
        <body>
          ${body}
        </body>
      </html>`,
  );
}
