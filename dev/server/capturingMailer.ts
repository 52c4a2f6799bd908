import type { Mailer, MailMessage } from '../../src/server/services/mail.service';

export interface CapturingMailer extends Mailer {
  /** Newest first. Without `recipient`, every message. */
  listMessages(recipient?: string): MailMessage[];
}

export function findSignInCode(messages: readonly MailMessage[]): string | undefined {
  return messages.map(message => message.text.match(/\b\d{6}\b/)?.[0]).find(Boolean);
}

export function createCapturingMailer(onMessage?: (message: MailMessage) => void): CapturingMailer {
  const messages: MailMessage[] = [];
  return {
    async sendMail(message) {
      messages.unshift(message);
      onMessage?.(message);
    },
    listMessages: recipient =>
      messages.filter(({ to }) => !recipient || to === recipient.trim().toLowerCase()),
  };
}
