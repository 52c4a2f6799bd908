import { createServer } from 'vite';
import { loadConfig, StartupError } from '../src/server/config';
import { createLogger } from '../src/server/logger';
import { startServer } from '../src/server/server';
import { ensureDemoTiles } from './demoTown/tiles';
import { createPreviewConfig } from './viteConfig';
import { seedDemoData } from './seed/seed';
import { createCapturingMailer } from './server/capturingMailer';
import { DEFAULT_DATABASE_URL, ensureDatabase } from './server/databaseAdmin';
import { createDevApp } from './server/devApp';
import { DEV_ENVIRONMENT } from './server/environment';
import { findSignInCode, TEST_LOGINS } from './testLogins';

const LOOPBACK_HOST = '127.0.0.1';
const PROXIED_PATHS = '^/(admin|auth|bodies|dev/mail|events|geo|health|sync|tiles|users)([/?]|$)';

async function startDevelopment(): Promise<void> {
  const previewPort = Number(process.env.PREVIEW_PORT || 5173);
  const previewUrl = `http://localhost:${previewPort}`;
  if (!URL.canParse(previewUrl)) {
    throw new StartupError(
      `PREVIEW_PORT must be a port number, received ${process.env.PREVIEW_PORT}`,
    );
  }
  const config = loadConfig({
    ...DEV_ENVIRONMENT,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    HOST: LOOPBACK_HOST,
    PORT: process.env.PORT,
    PUBLIC_URL: previewUrl,
  });
  await ensureDatabase(config.databaseUrl);

  console.log('Starting Reliefmark. The first run also prepares the demo town.');
  const tileDirectory = await ensureDemoTiles();
  const mailer = createCapturingMailer(message => {
    const code = findSignInCode([message]);
    if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
  });
  const server = await startServer({
    config,
    mailer,
    logger: createLogger(undefined, 'warn'),
    async createRequestListener(services) {
      await seedDemoData(services);
      return createDevApp(services, { mailer, tileDirectory });
    },
  });

  const proxy = { [PROXIED_PATHS]: { target: `http://${LOOPBACK_HOST}:${server.port}`, ws: true } };
  const preview = await createServer({
    ...createPreviewConfig('development'),
    server: { host: LOOPBACK_HOST, port: previewPort, strictPort: true, proxy },
  });
  await preview.listen().catch((error: Error) => {
    throw new StartupError(`${error.message}. Set PREVIEW_PORT to use another.`);
  });

  console.log(`
  Preview     ${previewUrl}/
  App alone   ${previewUrl}/device.html?device=phone-1
  API         http://localhost:${server.port}/health
  Mail inbox  http://localhost:${server.port}/dev/mail

  Test logins (each sign-in code is printed here and shown in the preview):
${TEST_LOGINS.map(({ email, role }) => `    ${email.padEnd(36)}${role}`).join('\n')}
`);
}

try {
  await startDevelopment();
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
