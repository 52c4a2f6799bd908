import * as z from 'zod';

const TRANSPORTS = ['ble', 'cable', 'hybrid', 'internal', 'nfc', 'smart-card', 'usb'] as const;

/** react-native-passkey can omit `rawId`, `type` and `clientExtensionResults`. */
function createCredentialSchema<Response extends object>(
  responseSchema: z.ZodType<Response>,
): z.ZodType<{
  id: string;
  rawId: string;
  type: 'public-key';
  response: Response;
  clientExtensionResults: object;
}> {
  return z.object({ id: z.string(), response: responseSchema }).transform(({ id, response }) => ({
    id,
    rawId: id,
    type: 'public-key' as const,
    response,
    clientExtensionResults: {},
  }));
}

export const attestationSchema = createCredentialSchema(
  z.object({
    clientDataJSON: z.string(),
    attestationObject: z.string(),
    // Transports are only a hint, so an unknown one must not fail the registration.
    transports: z.array(z.enum(TRANSPORTS)).max(TRANSPORTS.length).optional().catch(undefined),
  }),
);

export const assertionSchema = createCredentialSchema(
  z.object({ clientDataJSON: z.string(), authenticatorData: z.string(), signature: z.string() }),
);
