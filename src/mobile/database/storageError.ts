export type StorageFailure = 'disk_full' | 'corrupt' | 'unavailable';

/** The native library reports no SQLite result code on Android, so the message is matched. */
function classifyFailure(message: string): StorageFailure {
  if (/disk is full|SQLITE_FULL|no space left/i.test(message)) return 'disk_full';
  if (/malformed|not a database|SQLITE_CORRUPT|SQLITE_NOTADB/i.test(message)) return 'corrupt';
  return 'unavailable';
}

/** A failure of the device database. The transaction that raised it wrote nothing. */
export class StorageError extends Error {
  override readonly name = 'StorageError';
  readonly failure: StorageFailure;

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause), { cause });
    this.failure = classifyFailure(this.message);
  }
}
