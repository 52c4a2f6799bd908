import type { Coordinates } from '@reliefmark/domain';

/** On the bank of Arroyo Miguelete, Montevideo. */
export const DEMO_TOWN_CENTER: Coordinates = { lat: -34.851, lng: -56.1964 };
