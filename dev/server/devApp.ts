import express, { type Express } from 'express';
import { createApp } from '../../src/server/app';
import type { Services } from '../../src/server/services';
import type { CapturingMailer } from './capturingMailer';

export interface DevAppOptions {
  mailer: CapturingMailer;
  tileDirectory: string;
  /** A built preview to serve from the API's origin. */
  previewDirectory?: string;
}

/** The production app, behind the mail inbox and the demo town's tiles. */
export function createDevApp(
  services: Services,
  { mailer, tileDirectory, previewDirectory }: DevAppOptions,
): Express {
  const app = express();
  app.get('/dev/mail', (request, response) => {
    response.json(mailer.listMessages(String(request.query.to ?? '')));
  });
  // A tile outside the demo town is empty, which is not an error.
  app.use(
    '/tiles',
    express.static(tileDirectory),
    (_request, response) => void response.sendStatus(204),
  );
  if (previewDirectory) app.use(express.static(previewDirectory));
  return app.use(createApp(services));
}
