import type { Bounds } from '@reliefmark/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import type { Formatter } from '../../services/formatter';
import { findQuotaViolation, getQuotaUsage, measureBounds } from '../../services/map/tileRegions';

/** A download must leave this much free, so that events can still be saved. */
const RESERVED_DISK_BYTES = 100e6;

export type DownloadObstacle = 'too_large' | 'quota_full' | 'no_tiles' | 'disk_full' | 'offline';

interface DownloadPlan {
  /** The area's extent and its estimated size. */
  summary: string;
  obstacle: DownloadObstacle | null;
}

export function formatExtent(bounds: Bounds, { formatDistance }: Formatter): string {
  const { widthM, heightM } = measureBounds(bounds);
  return `${formatDistance(widthM)} × ${formatDistance(heightM)}`;
}

/** Keeps the number and its unit on one line. */
export function formatSize(sizeBytes: number, { formatBytes }: Formatter): string {
  return formatBytes(sizeBytes).replace(' ', '\u00a0');
}

export function useDownloadPlan(bounds: Bounds): DownloadPlan {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const {
    adapters: { deviceInfo, tilePacks },
    stores,
  } = useRuntime();
  const regions = useStore(stores.offlineMaps, state => state.regions);
  const isOnline = useIsOnline();
  const [freeDiskBytes, setFreeDiskBytes] = useState(Infinity);
  useEffect(() => {
    // Unknown free space does not prevent a download.
    deviceInfo.getFreeDiskBytes().then(setFreeDiskBytes, () => {});
  }, [deviceInfo, regions.length]);

  const extent = formatExtent(bounds, formatter);
  const quotaViolation = findQuotaViolation(bounds, regions);
  if (quotaViolation) return { summary: extent, obstacle: quotaViolation };
  const sizeBytes = tilePacks!.estimateSizeBytes(bounds, getQuotaUsage(bounds));
  if (sizeBytes === 0) return { summary: extent, obstacle: 'no_tiles' };
  const summary = t('offlineMaps.estimate', { extent, size: formatSize(sizeBytes, formatter) });
  if (sizeBytes + RESERVED_DISK_BYTES > freeDiskBytes) return { summary, obstacle: 'disk_full' };
  return { summary, obstacle: isOnline ? null : 'offline' };
}
