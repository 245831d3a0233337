export type SqlValue = string | number | null;

/** The read access that the queries need. Each call is one round trip to native code on a phone. */
export interface SqlDatabase {
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}
