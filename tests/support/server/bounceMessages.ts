export const DELIVERY_ID = '3f2b8c1e-7a4d-4e9b-a1c6-5d0e9f8a7b21';
export const OTHER_UUID = '9c1d2e3f-4a5b-4c6d-8e7f-0a1b2c3d4e5f';
export const RECIPIENT = 'pat@guest.example';

type Fields = Record<string, string>;

function formatFields(fields: Fields): string {
  return Object.entries(fields)
    .map(([name, value]) => `${name}: ${value}\r\n`)
    .join('');
}

export function createReturnedHeaders(overrides: Fields = {}): string {
  return formatFields({
    Received: 'from app.example by relay.example',
    From: 'Dana <invites@app.example>',
    To: `Pat <${RECIPIENT}>`,
    'Message-ID': `<${DELIVERY_ID}@app.example>`,
    ...overrides,
  });
}

export function createMessage(body: string, headers: Fields = {}): string {
  const defaultHeaders = { From: 'MAILER-DAEMON@relay.example', To: 'bounces@app.example' };
  return `${formatFields({ ...defaultHeaders, ...headers })}\r\n${body}\r\n`;
}

interface ReportOptions {
  reportType?: string;
  headers?: Fields;
  fields?: Fields;
  returnedHeaders?: string;
}

/** Creates a `multipart/report`, by default an RFC 3464 report of an unknown user. */
export function createReport({
  reportType = 'delivery-status',
  headers = {},
  fields = {},
  returnedHeaders = createReturnedHeaders(),
}: ReportOptions = {}): string {
  const recipientFields = formatFields({
    'Final-Recipient': `rfc822; ${RECIPIENT}`,
    Action: 'failed',
    Status: '5.1.1',
    ...fields,
  });
  const parts = [
    ['text/plain', 'A report is attached.'],
    [`message/${reportType}`, `Reporting-MTA: dns; relay.example\r\n\r\n${recipientFields}`],
    ['text/rfc822-headers', returnedHeaders],
  ].map(([type, content]) => `--part\r\nContent-Type: ${type}\r\n\r\n${content}\r\n`);
  return createMessage(`${parts.join('')}--part--`, {
    'Content-Type': `multipart/report; report-type=${reportType}; boundary=part`,
    ...headers,
  });
}
