import type { SqlExecutor } from './statements';

/** Each write replaces a draft's row, so the highest rowid is the draft written last. */
export async function findLatestDraftName(
  executor: SqlExecutor,
  prefix: string,
): Promise<string | undefined> {
  const [row] = await executor.execute<{ name: string }>(
    'SELECT name FROM drafts WHERE name GLOB ? ORDER BY rowid DESC LIMIT 1',
    [`${prefix}*`],
  );
  return row?.name;
}
