/** @jsxImportSource hono/jsx */
import type { JSX } from 'hono/jsx/jsx-runtime';
import { raw } from 'hono/html';
import { useRequestContext } from 'hono/jsx-renderer';
import { PAGE_SCRIPT } from '@/functions/src/guestPages/scripts/pageScript';
import { BaseDocument, type DocumentProps } from './BaseDocument';

export function Document({ head, ...props }: DocumentProps): JSX.Element {
  const nonce = useRequestContext<object>().get('secureHeadersNonce');
  return (
    <BaseDocument
      {...props}
      head={
        <>
          <meta name="robots" content="noindex" />
          {head}
          <script nonce={nonce}>{raw(PAGE_SCRIPT)}</script>
        </>
      }
    />
  );
}
