import addressFormatter from '@fragaria/address-formatter';
import type { ReverseGeocodeResult } from '@reliefmark/domain';

type AddressParts = Pick<ReverseGeocodeResult, 'street' | 'houseNumber' | 'locality' | 'country'>;

/** The postal formats of these territories omit the street or the locality. */
const INCOMPLETE_FORMATS = new Set(['AQ', 'HK', 'MO', 'PN']);

/** One line in the country's customary order. */
export function formatAddress({ street, houseNumber, locality, country }: AddressParts): string {
  // The library drops or rewrites some values, so it receives placeholders and only orders them.
  const values: Record<string, string | undefined> = {
    STREET: street,
    NUMBER: houseNumber,
    LOCALITY: locality,
  };
  const lines = addressFormatter.format(
    {
      road: 'STREET',
      ...(houseNumber && { houseNumber: 'NUMBER' }),
      ...(locality && { city: 'LOCALITY' }),
      ...(country && !INCOMPLETE_FORMATS.has(country) && { countryCode: country }),
    },
    { output: 'array' },
  );
  // A line can start or end with the separator of a part that is absent, such as the state.
  return lines
    .flatMap(line => line.match(/(STREET|NUMBER|LOCALITY)(.*(STREET|NUMBER|LOCALITY))?/)?.[0] ?? [])
    .join(', ')
    .replace(/STREET|NUMBER|LOCALITY/g, placeholder => values[placeholder]!);
}
