import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  type KeyObject,
  randomBytes,
} from 'node:crypto';
import { type ServerConfig, StartupError } from '../config';
import type { Database } from '../models/database';
import { ensureWrappedKey, updateWrappedKey } from '../models/dataKey.model';

const ALGORITHM = 'aes-256-gcm';
const KEY_LENGTH = 32;
const IV_LENGTH = 12;
const IVS_PER_BLOCK = 1024;
const TAG_LENGTH = 16;

/** `rowIdentity` is authenticated data: a ciphertext copied to another row fails to decrypt. */
export interface DataCipher {
  encryptJson(rowIdentity: string, value: unknown): Buffer;
  decryptJson<Value>(rowIdentity: string, ciphertext: Buffer): Value;
  /** The UTF-8 JSON that `encryptJson` serialised, for responses that do not need it parsed. */
  decryptBytes(rowIdentity: string, ciphertext: Buffer): Buffer;
  /** HMAC-SHA-256 in base64url. `scope` separates the hashes of different kinds of value. */
  computeHash(scope: string, value: string): string;
}

type MasterKeys = Pick<ServerConfig, 'masterKey' | 'previousMasterKey'>;

/** The ciphertext is damaged, or was made for another row or with another key. */
export class DecryptionError extends Error {
  override readonly name = 'DecryptionError';

  constructor(readonly rowIdentity: string) {
    super(`the ciphertext of ${rowIdentity} failed authentication`);
  }
}

/** Each call of `randomBytes` has a fixed cost, so IVs are drawn in blocks. */
function* generateIvs(): Generator<Buffer, never> {
  for (;;) {
    const block = randomBytes(IV_LENGTH * IVS_PER_BLOCK);
    for (let offset = 0; offset < block.length; offset += IV_LENGTH) {
      yield block.subarray(offset, offset + IV_LENGTH);
    }
  }
}

/** Layout: IV, ciphertext, authentication tag. */
function encryptBuffer(
  key: KeyObject | Buffer,
  rowIdentity: string,
  plaintext: Buffer | string,
  iv: Buffer = randomBytes(IV_LENGTH),
): Buffer {
  const cipher = createCipheriv(ALGORITHM, key, iv).setAAD(Buffer.from(rowIdentity));
  return Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
}

function decryptBuffer(key: KeyObject | Buffer, rowIdentity: string, ciphertext: Buffer): Buffer {
  try {
    const decipher = createDecipheriv(ALGORITHM, key, ciphertext.subarray(0, IV_LENGTH), {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAAD(Buffer.from(rowIdentity)).setAuthTag(ciphertext.subarray(-TAG_LENGTH));
    const plaintext = decipher.update(ciphertext.subarray(IV_LENGTH, -TAG_LENGTH));
    // GCM emits no final block; the call verifies the tag.
    decipher.final();
    return plaintext;
  } catch {
    throw new DecryptionError(rowIdentity);
  }
}

function unwrapKey(masterKey: Buffer, rowIdentity: string, wrappedKey: Buffer): Buffer | null {
  try {
    return decryptBuffer(masterKey, rowIdentity, wrappedKey);
  } catch {
    return null;
  }
}

/** Creates the key on first use, and re-wraps it when only the previous master key opens it. */
async function loadDataKey(database: Database, name: string, keys: MasterKeys): Promise<KeyObject> {
  const rowIdentity = `data_keys/${name}`;
  const candidate = encryptBuffer(keys.masterKey, rowIdentity, randomBytes(KEY_LENGTH));
  const wrappedKey = await ensureWrappedKey(database, name, candidate);

  let key = unwrapKey(keys.masterKey, rowIdentity, wrappedKey);
  if (!key && keys.previousMasterKey) {
    key = unwrapKey(keys.previousMasterKey, rowIdentity, wrappedKey);
    if (key)
      await updateWrappedKey(database, name, encryptBuffer(keys.masterKey, rowIdentity, key));
  }
  if (!key) {
    throw new StartupError(
      'DATA_ENCRYPTION_KEY is not the key that this database was encrypted with. ' +
        'To rotate it, also set PREVIOUS_DATA_ENCRYPTION_KEY to the key in use.',
    );
  }
  return createSecretKey(key);
}

export async function loadDataCipher(database: Database, keys: MasterKeys): Promise<DataCipher> {
  const encryptionKey = await loadDataKey(database, 'encryption', keys);
  const hashKey = await loadDataKey(database, 'keyed_hash', keys);
  const ivs = generateIvs();
  return {
    encryptJson: (rowIdentity, value) =>
      encryptBuffer(encryptionKey, rowIdentity, JSON.stringify(value), ivs.next().value),
    decryptJson: (rowIdentity, ciphertext) =>
      JSON.parse(decryptBuffer(encryptionKey, rowIdentity, ciphertext).toString()),
    decryptBytes: (rowIdentity, ciphertext) =>
      decryptBuffer(encryptionKey, rowIdentity, ciphertext),
    computeHash: (scope, value) =>
      createHmac('sha256', hashKey).update(`${scope}\0${value}`).digest('base64url'),
  };
}
