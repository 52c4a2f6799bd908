import type { EventStatus, EventType } from '@reliefmark/domain';

// Shared by the layer styles and by the script that draws assets/pins. Lengths are in points.

/** Image pixels per point. */
export const PIN_IMAGE_SCALE = 3;
export const PIN_HEAD_RADIUS = 18;
/** From a pin's tip up to the centre of its head, which keeps the head clear of the device dot. */
export const PIN_HEAD_OFFSET = 26;
/** The room for the shadow between a pin's tip and the bottom edge of its image. */
export const PIN_TIP_MARGIN = 6;
export const PIN_IMAGE_SIZE = {
  width: 2 * (PIN_HEAD_RADIUS + PIN_TIP_MARGIN),
  height: PIN_HEAD_RADIUS + PIN_HEAD_OFFSET + 2 * PIN_TIP_MARGIN,
};
export const DIGIT_ADVANCE = 9;

export function getPinImageName(type: EventType | null, status: EventStatus): string {
  return `pin_${status}_${type ?? 'untyped'}`;
}

export function getBadgeImageName(syncState: 'pending' | 'failed'): string {
  return `badge_${syncState}`;
}

/** The digit follows the prefix. `color` is `#rrggbb`. */
export function getDigitImagePrefix(color: string): string {
  return `digit_${color.slice(1)}_`;
}
