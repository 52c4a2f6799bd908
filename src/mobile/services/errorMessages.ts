import { ApiError } from '@reliefmark/domain';
import type { TFunction } from 'i18next';
import { StorageError } from '../database/storageError';
import { NetworkError } from './apiClient';

/** The user's text for a failure that any operation can have. Callers handle their own codes first. */
export function describeError(error: unknown, t: TFunction): string {
  if (error instanceof NetworkError) return t('common.error.network');
  if (error instanceof StorageError) {
    return error.failure === 'disk_full' ? t('common.error.diskFull') : t('common.error.storage');
  }
  if (error instanceof ApiError) {
    if (error.status >= 500) return t('common.error.server');
    if (error.code === 'unauthenticated') return t('common.error.unauthenticated');
    if (error.code === 'forbidden') return t('common.error.forbidden');
    if (error.code === 'rate_limited') {
      return t('common.error.rateLimited', {
        minutes: Math.ceil((error.retryAfterSeconds ?? 1) / 60),
      });
    }
  }
  return t('common.error.unexpected');
}
