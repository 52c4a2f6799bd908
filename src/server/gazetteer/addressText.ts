import addressFormatter from '@fragaria/address-formatter';
import type { ReverseGeocodeResult } from '@reliefmark/domain';

type AddressParts = Pick<ReverseGeocodeResult, 'street' | 'houseNumber' | 'locality' | 'country'>;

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
      ...(country && { countryCode: country }),
    },
    { output: 'array' },
  );
  return lines
    .flatMap(line => line.match(/(STREET|NUMBER|LOCALITY)(.*(STREET|NUMBER|LOCALITY))?/)?.[0] ?? [])
    .join(', ')
    .replace(/STREET|NUMBER|LOCALITY/g, placeholder => values[placeholder]!);
}
