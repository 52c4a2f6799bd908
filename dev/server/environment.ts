import { PLATFORM_ADMIN_EMAIL } from '../testLogins';

/** Public values for development and tests. The production server has no defaults for them. */
export const DEV_ENVIRONMENT = {
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Reliefmark <no-reply@reliefmark.example>',
  JWT_SECRET: 'development-only-jwt-secret-0123456789',
  DATA_ENCRYPTION_KEY: Buffer.alloc(32, 'development-only').toString('base64'),
  PLATFORM_ADMIN_EMAILS: PLATFORM_ADMIN_EMAIL,
};
