import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Context, MiddlewareHandler } from 'hono';
import { accepts } from 'hono/accepts';
import { COMPRESSIBLE_CONTENT_TYPE_REGEX } from 'hono/compress';

/** Higher levels save a few percent and take many times as long. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };
const PREFERRED_ENCODINGS = ['br', 'gzip'];

const compressBrotli = promisify(brotliCompress);
const compressGzip = promisify(gzip);

/** Uses the server's order of preference, because browsers list gzip before brotli. */
function selectEncoding(context: Context): string {
  return accepts(context, {
    header: 'Accept-Encoding',
    supports: PREFERRED_ENCODINGS,
    default: 'identity',
    match: (accepted, config) =>
      config.supports.find((encoding) =>
        accepted.some(({ type, q }) => type === encoding && q > 0),
      ) ?? config.default,
  });
}

/** Compresses text responses with brotli or gzip. Hono's own middleware has no brotli. */
export const compressResponse: MiddlewareHandler = async (context, next) => {
  await next();
  if (!COMPRESSIBLE_CONTENT_TYPE_REGEX.test(context.res.headers.get('Content-Type') ?? '')) return;

  context.header('Vary', 'Accept-Encoding', { append: true });
  const encoding = selectEncoding(context);
  if (encoding === 'identity') return;

  const body = await context.res.arrayBuffer();
  const compressedBody =
    encoding === 'br' ? await compressBrotli(body, BROTLI_OPTIONS) : await compressGzip(body);
  context.res = new Response(compressedBody, context.res);
  context.header('Content-Encoding', encoding);
  context.header('Content-Length', String(compressedBody.length));
};
