import type { Mailer, MailMessage } from '../../src/server/services/mail.service';

export interface CapturingMailer extends Mailer {
  /** Newest first. Without `recipient`, every message. */
  listMessages(recipient?: string): MailMessage[];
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
