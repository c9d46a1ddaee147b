export interface ImapLocation {
  host: string;
  port: number;
  secure: boolean;
  auth: { user: string; pass: string };
  mailbox: string;
}

const DEFAULT_PORTS: Record<string, number> = { 'imap:': 143, 'imaps:': 993 };

/** Returns null for an invalid `imapUrl`, because the error of `new URL` holds the password. */
export function parseImapUrl(imapUrl: string): ImapLocation | null {
  try {
    const { protocol, hostname, port, username, password, pathname } = new URL(imapUrl);
    const defaultPort = DEFAULT_PORTS[protocol];
    if (!defaultPort || !username || !password) return null;
    return {
      host: hostname.replace(/^\[|\]$/g, ''),
      port: port ? Number(port) : defaultPort,
      secure: protocol === 'imaps:',
      auth: { user: decodeURIComponent(username), pass: decodeURIComponent(password) },
      mailbox: decodeURIComponent(pathname.slice(1)) || 'INBOX',
    };
  } catch {
    return null;
  }
}
