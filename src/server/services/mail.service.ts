import type { Language } from '@reliefmark/domain';
import { createInstance } from 'i18next';
import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import type { ServerConfig } from '../config';
import en from '../locales/en.json' with { type: 'json' };
import es from '../locales/es.json' with { type: 'json' };
import ptBR from '../locales/pt-BR.json' with { type: 'json' };
import type { Logger } from '../logger';

/** Applies to each step of an SMTP conversation. */
const SMTP_TIMEOUT_MS = 30_000;
/** Shorter than a phone's 20 s request timeout. */
const DELIVERY_TIMEOUT_MS = 15_000;
/** SMTP servers limit the connections of one client. */
const NOTIFICATION_CONCURRENCY = 3;
const ENCODED_WORD_LENGTH = 52;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

interface MailRequest {
  to: string;
  language: Language;
  template: keyof typeof en;
  values: Record<string, string>;
}

export interface MailService {
  /** Rejects when the mailer does, or after `DELIVERY_TIMEOUT_MS`. */
  sendMail(request: MailRequest): Promise<void>;
  /** Sends mail about a committed operation in the background. A failure is only logged. */
  queueNotification(request: MailRequest): void;
  /** Resolves when every notification queued so far is sent or has failed. */
  flushNotifications(): Promise<unknown>;
}

/** nodemailer leaves ASCII unencoded, and a mail client would decode a user's `=?…?=` (RFC 2047). */
function escapeSubject(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', ENCODED_WORD_LENGTH) : subject;
}

export function createSmtpMailer({
  smtpUrl,
  mailFrom,
}: Pick<ServerConfig, 'smtpUrl' | 'mailFrom'>): Mailer {
  const transport = createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
  return {
    sendMail: message =>
      transport.sendMail({ ...message, subject: escapeSubject(message.subject) }),
  };
}

export function createMailService(mailer: Mailer, logger: Logger): MailService {
  const i18n = createInstance();
  void i18n.init({
    resources: { en: { translation: en }, es: { translation: es }, 'pt-BR': { translation: ptBR } },
    fallbackLng: 'en',
    initAsync: false,
    // Mail is plain text.
    interpolation: { escapeValue: false },
  });

  const notificationQueue = pLimit(NOTIFICATION_CONCURRENCY);
  const pendingDeliveries = new Set<Promise<void>>();

  async function deliverMail({ to, language, template, values }: MailRequest): Promise<void> {
    const options = { lng: language, replace: values };
    await mailer.sendMail({
      to,
      subject: i18n.t(`${template}.subject`, options),
      text: i18n.t(`${template}.text`, options),
    });
  }

  return {
    sendMail: request => pTimeout(deliverMail(request), { milliseconds: DELIVERY_TIMEOUT_MS }),

    queueNotification(request) {
      const delivery = notificationQueue(deliverMail, request)
        .catch((error: unknown) => {
          logger.error({ error, template: request.template }, 'mail delivery failed');
        })
        .finally(() => pendingDeliveries.delete(delivery));
      pendingDeliveries.add(delivery);
    },

    flushNotifications: () => Promise.all(pendingDeliveries),
  };
}
