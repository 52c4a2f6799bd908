import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;
/** `recipients` are those of the SMTP envelope. */
type ReceivedMail = ParsedMail & { recipients: string[] };

/** A real SMTP server on a free loopback port. */
export async function startSmtpInbox() {
  const unreadMessages: ReceivedMail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  let beforeAccept: (() => Promise<unknown>) | undefined;

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, { envelope }, callback) {
      try {
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const message = await simpleParser(stream);
        await beforeAccept?.();
        unreadMessages.push({ ...message, recipients });
        arrivals.emit('message');
        callback();
      } catch (error) {
        callback(error as Error);
      }
    },
  });
  // A killed client resets its connection.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    unreadMessages,

    /** Each message waits for `hook`, and is refused if it rejects. */
    setAcceptHook(hook?: () => Promise<unknown>) {
      beforeAccept = hook;
    },

    /** Waits for the oldest unread message to `recipient` whose text matches, and removes it. */
    async takeMessage(recipient: string, textPattern = /./) {
      for (;;) {
        const index = unreadMessages.findIndex(
          message => message.recipients.includes(recipient) && textPattern.test(message.text!),
        );
        if (index >= 0) return unreadMessages.splice(index, 1)[0]!;
        await once(arrivals, 'message');
      }
    },

    stop: () => new Promise<void>(resolve => server.close(resolve)),
  };
}
