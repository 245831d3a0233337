import type { Database, Statement } from 'better-sqlite3';
import type { ResolvedSource, SourceName } from '../sources/types';

export type Row = Record<string, string | number | boolean | null>;

interface Insertion {
  columns: string[];
  statement: Statement;
}

/** Inserts rows, and stores each shared text once. */
export class ContentWriter {
  readonly database: Database;
  private readonly insertions = new Map<string, Insertion>();
  private readonly sourceKeys = new Map<SourceName, number>();
  private readonly headingKeys = new Map<string, number>();
  private readonly sentenceKeys = new Map<string, number>();
  private readonly citationKeys = new Map<string, number>();

  constructor(database: Database, sources: ResolvedSource[]) {
    this.database = database;
    for (const { definition } of sources) {
      const { name, title, credit, license, description, url } = definition;
      this.sourceKeys.set(
        name,
        this.insertRow('sources', { name, title, credit, license, description, url }),
      );
    }
  }

  /** The properties of `row` are column names. Returns the rowid, in a table that has one. */
  insertRow(table: string, row: Row): number {
    const values = Object.values(row).map((value) =>
      typeof value === 'boolean' ? Number(value) : value,
    );
    return Number(this.obtainStatement(table, Object.keys(row)).run(...values).lastInsertRowid);
  }

  getSourceKey(name: SourceName): number {
    const key = this.sourceKeys.get(name);
    if (key === undefined) throw new Error(`Source "${name}" is not part of this build`);
    return key;
  }

  internHeading(title: string): number {
    return this.internRow(this.headingKeys, title, 'headings', { title });
  }

  internSentence(text: string): number {
    return this.internRow(this.sentenceKeys, text, 'sentences', { text });
  }

  internCitation(author: string, work: string): number {
    return this.internRow(this.citationKeys, `${author}\n${work}`, 'citations', { author, work });
  }

  /** Keeps each table's last statement, since building a cache key for each row is slow. */
  private obtainStatement(table: string, columns: string[]): Statement {
    const last = this.insertions.get(table);
    const isReusable =
      last?.columns.length === columns.length &&
      columns.every((column, index) => column === last.columns[index]);
    if (isReusable) return last.statement;
    const statement = this.database.prepare(
      `INSERT INTO ${table} (${columns.join()}) VALUES (${columns.map(() => '?').join()})`,
    );
    this.insertions.set(table, { columns, statement });
    return statement;
  }

  private internRow(keys: Map<string, number>, identity: string, table: string, row: Row): number {
    let key = keys.get(identity);
    if (key === undefined) {
      key = this.insertRow(table, row);
      keys.set(identity, key);
    }
    return key;
  }
}
