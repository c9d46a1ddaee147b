import { startSmtpInbox } from '@/dev/inbox/smtpInbox';

/** Turns a reply such as `550 5.1.1 No such user` into the error that smtp-server sends as it. */
function createSmtpError(reply: string | undefined) {
  if (!reply) return undefined;
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/** Starts an SMTP inbox that refuses the sender or recipient addresses in its `refusals` map. */
export async function startTestRelay() {
  const refusals = new Map<string, string>();
  const inbox = await startSmtpInbox({
    onMailFrom: ({ address }, _session, callback) =>
      callback(createSmtpError(refusals.get(address))),
    onRcptTo: ({ address }, _session, callback) => callback(createSmtpError(refusals.get(address))),
  });
  return { ...inbox, refusals };
}
