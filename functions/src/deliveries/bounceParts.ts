import type { Email } from 'postal-mime';

export interface BounceParts {
  /** The reporting server's explanation, without the returned message. */
  notice: string;
  /** The RFC 3464 fields, from their own MIME part or from the text. */
  report: string;
  returnedMessage: string;
}

const MAX_PART_LENGTH = 64 * 1024;
export const REPORT_TYPE = /^message\/(global-)?delivery-status$/;
const RETURNED_MESSAGE_TYPE = /^(message|text)\/(rfc822|global)(-headers)?$/;
/** Servers introduce the returned message in many ways, but it starts with one of these headers. */
const RETURNED_MESSAGE_START =
  /^[> \t]{0,8}(return-path|(x-)?received|dkim-signature|message-id|mime-version):/im;
const SES_BOUNCE = /"notificationType\\?" ?: ?\\?"Bounce/;

/** Returns the unfolded value of the first header or report field `name` in `text`. */
export function readField(text: string, name: string): string {
  const field = new RegExp(`^[> \\t]{0,8}${name} ?:(.*(?:\\n[ \\t].*)*)`, 'im');
  return field.exec(text)?.[1]?.replace(/\s+/g, ' ').trim() ?? '';
}

export function readHeader(email: Email, name: string): string {
  return email.headers.find(({ key }) => key === name)?.value ?? '';
}

function normalizeText(text: string): string {
  return text.slice(0, MAX_PART_LENGTH).replace(/\r\n?/g, '\n');
}

function decodeText(content: string | Uint8Array | ArrayBuffer): string {
  return normalizeText(typeof content === 'string' ? content : new TextDecoder().decode(content));
}

function readAttachment(email: Email, mimeType: RegExp): string {
  return decodeText(email.attachments.find((part) => mimeType.test(part.mimeType))?.content ?? '');
}

function readBody(email: Email, rawMessage: string | Uint8Array): string {
  if (email.text) return normalizeText(email.text);
  if (email.html) {
    const text = normalizeText(email.html).replace(/<[^<>]*>/g, '\n');
    return text.replaceAll('&lt;', '<').replaceAll('&gt;', '>');
  }
  // A multipart message with a wrong boundary has no parts.
  if (email.attachments.length > 0) return '';
  return decodeText(rawMessage).split('\n\n').slice(1).join('\n\n');
}

/** Amazon SNS can nest the JSON in a string and wrap its lines, so `JSON.parse` does not apply. */
function convertSesNotification(body: string): BounceParts {
  const json = body.replace(/!\n |\\/g, '');
  const readProperty = (name: string): string =>
    new RegExp(`"${name}" ?: ?"([^"]*)`).exec(json)?.[1] ?? '';
  return {
    notice: readProperty('diagnosticCode'),
    report: [
      `Final-Recipient: ${readProperty('emailAddress')}`,
      'Action: failed',
      `Status: ${readProperty('status')}`,
    ].join('\n'),
    returnedMessage: `Return-Path: ${readProperty('source')}`,
  };
}

export function splitBounceParts(email: Email, rawMessage: string | Uint8Array): BounceParts {
  const body = readBody(email, rawMessage);
  if (SES_BOUNCE.test(body)) return convertSesNotification(body);
  const noticeLength = RETURNED_MESSAGE_START.exec(body)?.index ?? body.length;
  const notice = body.slice(0, noticeLength);
  return {
    notice,
    report: readAttachment(email, REPORT_TYPE) || notice,
    returnedMessage: readAttachment(email, RETURNED_MESSAGE_TYPE) || body.slice(noticeLength),
  };
}
