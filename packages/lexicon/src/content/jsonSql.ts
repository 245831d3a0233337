import type { SqlDatabase, SqlValue } from './database';

/**
 * Returns a SQL expression for a JSON array with one object for each row of `from`.
 * `fields` maps each property to a SQL expression. Neither argument may hold user input.
 */
export function selectJsonArray(
  fields: Record<string, string>,
  from: string,
  orderBy: string,
): string {
  return `json((SELECT json_group_array(${buildJsonObject(fields)} ORDER BY ${orderBy}) FROM ${from}))`;
}

export function buildJsonObject(fields: Record<string, string>): string {
  const pairs = Object.entries(fields).map(([name, expression]) => `'${name}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

/**
 * Runs a query whose only column, `json`, holds a whole result. One string crosses from native
 * code faster than thousands of row objects do.
 */
export async function queryJson<Result>(
  database: SqlDatabase,
  sql: string,
  parameters: SqlValue[],
): Promise<Result | null> {
  const [row] = await database.getAll<{ json: string }>(sql, parameters);
  return row ? (JSON.parse(row.json) as Result) : null;
}
