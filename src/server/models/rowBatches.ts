// Blobs are sent as hexadecimal literals, and MariaDB's default max_allowed_packet is 16 MiB.
const MAX_BATCH_BYTES = 5 * 1024 * 1024;

/** Splits `rows` into the fewest consecutive batches that each fit one INSERT statement. */
export function splitRowBatches<Row extends { encryptedContent: Buffer }>(rows: Row[]): Row[][] {
  const batches: Row[][] = [];
  let batchBytes = Infinity;
  for (const row of rows) {
    batchBytes += row.encryptedContent.length;
    if (batchBytes > MAX_BATCH_BYTES) {
      batches.push([]);
      batchBytes = row.encryptedContent.length;
    }
    batches.at(-1)!.push(row);
  }
  return batches;
}
