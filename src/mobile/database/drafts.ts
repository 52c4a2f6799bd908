import { replaceRows, type SqlExecutor } from './statements';

export async function readDraft<Draft>(executor: SqlExecutor, name: string): Promise<Draft | null> {
  const [row] = await executor.execute<{ content: string }>(
    'SELECT content FROM drafts WHERE name = ?',
    [name],
  );
  return row ? JSON.parse(row.content) : null;
}

export async function writeDraft(
  executor: SqlExecutor,
  name: string,
  draft: unknown,
): Promise<void> {
  await replaceRows(executor, 'drafts', ['name', 'content'], [[name, JSON.stringify(draft)]]);
}

export async function deleteDraft(executor: SqlExecutor, name: string): Promise<void> {
  await executor.execute('DELETE FROM drafts WHERE name = ?', [name]);
}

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
