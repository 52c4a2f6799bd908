import { ApiError } from '@reliefmark/domain';
import { Router } from 'express';
import pTimeout from 'p-timeout';
import { pingDatabase } from '../models/database';
import type { Services } from '../services';
import { sendData } from './http';

const PING_TIMEOUT_MS = 5000;

export function createHealthRouter({ context }: Services): Router {
  return Router().get('/health', async (_request, response) => {
    const ping = pingDatabase(context.storage.executor);
    await pTimeout(ping, { milliseconds: PING_TIMEOUT_MS }).catch(() => {
      throw new ApiError('unavailable', 'the database is unavailable');
    });
    sendData(response, { status: 'ok' });
  });
}
