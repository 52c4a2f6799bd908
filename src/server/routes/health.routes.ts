import { ApiError } from '@reliefmark/domain';
import { Router } from 'express';
import { pingDatabase } from '../models/database';
import type { Services } from '../services';
import { sendData } from './http';

export function createHealthRouter({ context }: Services): Router {
  return Router().get('/health', async (_request, response) => {
    await pingDatabase(context.storage.executor).catch(() => {
      throw new ApiError('unavailable', 'the database is unavailable');
    });
    sendData(response, { status: 'ok' });
  });
}
