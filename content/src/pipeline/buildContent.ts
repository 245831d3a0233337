import fs from 'node:fs';
import path from 'node:path';
import noop from 'lodash/noop';
import { CACHE_DIRECTORY, DEFAULT_MIRROR_DIRECTORY, TEXT_DIRECTORY } from '../paths';
import { SOURCE_MANIFEST } from '../sources/manifest';
import { isDownloadedSource, resolveSources } from '../sources/resolveSources';
import type { SourceLocations } from '../sources/resolveSources';
import type { SourceDefinition } from '../sources/types';
import { selectStages } from './stages';
import { computeVersion } from './version';
import { writeDatabase } from './writeDatabase';

export interface BuildOptions extends Partial<SourceLocations> {
  /** The database's path. Its metadata goes beside it, with the extension `.json`. */
  outputPath: string;
  /** Fails on a missing source, or on a defect in Lutrin's own text. */
  isStrict?: boolean;
  /** False: only Lutrin's text and the npm packages. */
  useDownloadedSources?: boolean;
  /** Default: all stages. */
  stageNames?: string[];
  manifest?: SourceDefinition[];
  log?: (message: string) => void;
}

export interface ContentMetadata {
  version: string;
  byteCount: number;
}

export interface BuildResult extends ContentMetadata {
  wasUpToDate: boolean;
}

function getMetadataPath(outputPath: string): string {
  const { dir, name } = path.parse(outputPath);
  return path.join(dir, `${name}.json`);
}

function readCurrentMetadata(outputPath: string): ContentMetadata | null {
  const metadataPath = getMetadataPath(outputPath);
  if (!fs.existsSync(outputPath) || !fs.existsSync(metadataPath)) return null;
  const metadata = JSON.parse(fs.readFileSync(metadataPath, 'utf8')) as ContentMetadata;
  return metadata.byteCount === fs.statSync(outputPath).size ? metadata : null;
}

function publishDatabase(
  temporaryPath: string,
  outputPath: string,
  version: string,
): ContentMetadata {
  const metadata = { version, byteCount: fs.statSync(temporaryPath).size };
  // An interruption must not leave the previous version's metadata beside the new database.
  fs.rmSync(getMetadataPath(outputPath), { force: true });
  fs.renameSync(temporaryPath, outputPath);
  fs.writeFileSync(getMetadataPath(outputPath), `${JSON.stringify(metadata)}\n`);
  return metadata;
}

/** Builds the content database at `options.outputPath`, unless it is up to date. */
export async function buildContent(options: BuildOptions): Promise<BuildResult> {
  const {
    outputPath,
    isStrict = false,
    useDownloadedSources = true,
    manifest = SOURCE_MANIFEST,
    mirrorDirectory = DEFAULT_MIRROR_DIRECTORY,
    cacheDirectory = CACHE_DIRECTORY,
    textDirectory = TEXT_DIRECTORY,
    log = noop,
  } = options;
  const stages = selectStages(options.stageNames);

  log('Resolving the sources');
  const { sources, failures } = await resolveSources(
    manifest.filter((definition) => useDownloadedSources || !isDownloadedSource(definition)),
    { mirrorDirectory, cacheDirectory, textDirectory },
  );
  const warnings = failures.map(({ name, reason }) => `Source "${name}" is unavailable: ${reason}`);
  if (isStrict && warnings.length > 0) throw new Error(warnings.join('\n'));
  for (const warning of warnings) log(`Warning: ${warning}`);
  if (warnings.length > 0) {
    log(
      `Warning: the dictionaries will be partial. Missing sources: ${warnings.length}. ` +
        `CONTENT_MIRROR_DIR (${mirrorDirectory}) can supply their archives.`,
    );
  }

  const version = computeVersion(sources, stages, textDirectory);
  const current = readCurrentMetadata(outputPath);
  // Defects are found only by running the stages, so a strict build always runs them.
  if (current?.version === version && !isStrict) return { ...current, wasUpToDate: true };

  fs.mkdirSync(path.dirname(outputPath), { recursive: true });
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  const defects: string[] = [];
  try {
    await writeDatabase(temporaryPath, sources, stages, {
      sources: Object.fromEntries(
        sources.map(({ definition, directory }) => [definition.name, directory]),
      ),
      textDirectory,
      log,
      reportDefect: (message) => defects.push(message),
    });
    if (isStrict && defects.length > 0) throw new Error(defects.join('\n'));
    // Without every source, links to absent words are expected.
    if (sources.length === manifest.length) defects.forEach((defect) => log(`Warning: ${defect}`));
    return { ...publishDatabase(temporaryPath, outputPath, version), wasUpToDate: false };
  } finally {
    fs.rmSync(temporaryPath, { force: true });
  }
}
