import { type Body, type Language, toTimestamp } from '@reliefmark/domain';
import { and, desc, eq, inArray } from 'drizzle-orm';
import { bodies } from './accounts.tables';
import type { Storage } from './storage';
import { logHeads } from './sync.tables';

const CONTACT_HASH_SCOPE = 'contact_email';

export interface StoredBody extends Body {
  justification: string;
  /** The language of mail to `contactEmail`. */
  contactLanguage: Language;
}

type BodyRow = typeof bodies.$inferSelect;
type BodyProfile = Omit<StoredBody, keyof BodyRow>;

export function decodeBody({ cipher }: Storage, row: BodyRow): StoredBody {
  return {
    id: row.id,
    type: row.type,
    country: row.country,
    status: row.status,
    ...cipher.decryptJson<BodyProfile>(`bodies/${row.id}`, row.encryptedProfile),
    createdAt: toTimestamp(row.createdAt),
    reviewedAt: row.reviewedAt === null ? null : toTimestamp(row.reviewedAt),
  };
}

function encodeBody({ cipher }: Storage, body: StoredBody): BodyRow {
  const { id, type, country, status, createdAt, reviewedAt, ...profile } = body;
  const { name, region, contactEmail, allowedDomains, justification } = profile;
  const request = [
    name,
    type,
    country,
    region,
    contactEmail,
    allowedDomains.toSorted(),
    justification,
  ];
  return {
    id,
    type,
    country,
    status,
    encryptedProfile: cipher.encryptJson(`bodies/${id}`, profile),
    contactEmailHash: cipher.computeHash(CONTACT_HASH_SCOPE, contactEmail),
    pendingRequestHash:
      status === 'pending' ? cipher.computeHash('request', JSON.stringify(request)) : null,
    createdAt: Date.parse(createdAt),
    reviewedAt: reviewedAt === null ? null : Date.parse(reviewedAt),
  };
}

/** Removes the fields that only the review uses. */
export function toBody({ justification, contactLanguage, ...body }: StoredBody): Body {
  return body;
}

/** Inserts a pending body, or finds the identical pending request. Returns the stored body's id. */
export async function insertPendingBody(storage: Storage, body: StoredBody): Promise<string> {
  const row = encodeBody(storage, body);
  await storage.executor
    .insert(bodies)
    .values(row)
    .onDuplicateKeyUpdate({ set: { status: 'pending' } });
  const [stored] = await storage.executor
    .select({ id: bodies.id })
    .from(bodies)
    .where(eq(bodies.pendingRequestHash, row.pendingRequestHash!));
  if (stored!.id === body.id) await storage.executor.insert(logHeads).values({ bodyId: body.id });
  return stored!.id;
}

export async function updateBody(storage: Storage, body: StoredBody): Promise<void> {
  await storage.executor
    .update(bodies)
    .set(encodeBody(storage, body))
    .where(eq(bodies.id, body.id));
}

export async function findBody(storage: Storage, bodyId: string): Promise<StoredBody | null> {
  const [row] = await storage.executor.select().from(bodies).where(eq(bodies.id, bodyId));
  return row ? decodeBody(storage, row) : null;
}

/** True when `email` is the contact of a pending or rejected request. */
export async function isUnapprovedContact(storage: Storage, email: string): Promise<boolean> {
  const requestCount = await storage.executor.$count(
    bodies,
    and(
      eq(bodies.contactEmailHash, storage.cipher.computeHash(CONTACT_HASH_SCOPE, email)),
      inArray(bodies.status, ['pending', 'rejected']),
    ),
  );
  return requestCount > 0;
}

/** Newest first. */
export async function listBodies(storage: Storage): Promise<StoredBody[]> {
  const rows = await storage.executor.select().from(bodies).orderBy(desc(bodies.createdAt));
  return rows.map(row => decodeBody(storage, row));
}
