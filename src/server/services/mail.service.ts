import type { Language } from '@reliefmark/domain';
import { createInstance } from 'i18next';
import { createTransport } from 'nodemailer';
import type { ServerConfig } from '../config';
import en from '../locales/en.json' with { type: 'json' };
import es from '../locales/es.json' with { type: 'json' };
import ptBR from '../locales/pt-BR.json' with { type: 'json' };
import type { Logger } from '../logger';

const SMTP_TIMEOUT_MS = 10_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<unknown>;
}

export interface MailRequest {
  to: string;
  language: Language;
  template: keyof typeof en;
  values: Record<string, string>;
}

export interface MailService {
  /** Rejects when the mailer does. */
  sendMail(request: MailRequest): Promise<void>;
  /** For mail about an operation that is already committed: a failure is only logged. */
  sendNotification(request: MailRequest): Promise<void>;
}

export function createSmtpMailer({ smtpUrl, mailFrom }: ServerConfig): Mailer {
  return createTransport(
    {
      url: smtpUrl,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    { from: mailFrom },
  );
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

  async function sendMail({ to, language, template, values }: MailRequest): Promise<void> {
    const options = { lng: language, replace: values };
    await mailer.sendMail({
      to,
      subject: i18n.t(`${template}.subject`, options),
      text: i18n.t(`${template}.text`, options),
    });
  }

  return {
    sendMail,
    sendNotification: request =>
      sendMail(request).catch((error: unknown) => {
        logger.error({ error, template: request.template }, 'mail delivery failed');
      }),
  };
}
