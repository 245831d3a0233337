import fs from 'node:fs';
import { createGzip } from 'node:zlib';
import type { Database } from 'better-sqlite3';
import type { VerbProfile } from '@lutrin/lexicon';
import { openContentDatabase } from '../openDatabase';
import { compareWithLefff } from '../verbs';
import { COUNT_DEFINITIONS, countArticlesByGuide, countContent } from './counts';
import type { CountName } from './counts';
import { findDefects } from './findDefects';

const MAXIMUM_BYTE_COUNT = 400e6;
const MAXIMUM_GZIPPED_BYTE_COUNT = 150e6;
const MINIMUM_LEFFF_AGREEMENT = 0.998;

export interface CheckReport {
  /** The measurements. A count under its goal is marked here, and is not a defect. */
  lines: string[];
  defects: string[];
}

function formatLine(name: string, value: string, remark = ''): string {
  return `${name.padEnd(28)}${value.padStart(12)}  ${remark}`.trimEnd();
}

function formatCount(count: number): string {
  return count.toLocaleString('en-US');
}

function formatCountLines(connection: Database): string[] {
  const totals = Object.entries(countContent(connection)).map(([name, count]) => {
    const { goal } = COUNT_DEFINITIONS[name as CountName];
    const remark =
      goal === null ? '' : `goal ${formatCount(goal)}${count < goal ? ': UNDER GOAL' : ''}`;
    return formatLine(name, formatCount(count), remark);
  });
  const guides = countArticlesByGuide(connection).map(({ guide, articleCount }) =>
    formatLine(`guide ${guide}`, formatCount(articleCount)),
  );
  return [...totals, ...guides];
}

function checkConjugations(connection: Database): CheckReport {
  const profiles = connection.prepare<[], string>('SELECT profile FROM verb_models').pluck().all();
  const { agreementRate, formCount, verbCount } = compareWithLefff(
    profiles.map((profile) => JSON.parse(profile) as VerbProfile),
  );
  const percentage = `${(agreementRate * 100).toFixed(2)}%`;
  return {
    lines: [
      formatLine(
        'Lefff agreement',
        percentage,
        `${formatCount(formCount)} forms of ${formatCount(verbCount)} verbs`,
      ),
    ],
    defects:
      agreementRate < MINIMUM_LEFFF_AGREEMENT
        ? [`Lefff agreement is ${percentage}, expected at least ${MINIMUM_LEFFF_AGREEMENT * 100}%`]
        : [],
  };
}

function checkSize(name: string, byteCount: number, maximumByteCount: number): CheckReport {
  const size = `${(byteCount / 1e6).toFixed(1)} MB`;
  const limit = `${maximumByteCount / 1e6} MB`;
  return {
    lines: [formatLine(name, size, `limit ${limit}`)],
    defects:
      byteCount > maximumByteCount ? [`The ${name} is ${size}, over the limit of ${limit}`] : [],
  };
}

async function measureGzippedSize(filePath: string): Promise<number> {
  let byteCount = 0;
  for await (const chunk of fs.createReadStream(filePath).pipe(createGzip()))
    byteCount += (chunk as Buffer).length;
  return byteCount;
}

export async function checkContent(databasePath: string): Promise<CheckReport> {
  const { connection } = openContentDatabase(databasePath);
  try {
    const reports = [
      { lines: formatCountLines(connection), defects: findDefects(connection) },
      checkConjugations(connection),
      checkSize('size', fs.statSync(databasePath).size, MAXIMUM_BYTE_COUNT),
      checkSize('gzipped size', await measureGzippedSize(databasePath), MAXIMUM_GZIPPED_BYTE_COUNT),
    ];
    return {
      lines: reports.flatMap(({ lines }) => lines),
      defects: reports.flatMap(({ defects }) => defects),
    };
  } finally {
    connection.close();
  }
}
