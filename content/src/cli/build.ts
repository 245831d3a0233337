import { parseArgs } from 'node:util';
import { DEFAULT_DATABASE_PATH } from '../paths';
import { buildContent } from '../pipeline/buildContent';
import { resolvePathArgument, runCommand } from './runCommand';

function logProgress(message: string): void {
  console.error(`[${process.uptime().toFixed(0).padStart(3)} s] ${message}`);
}

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      strict: { type: 'boolean' },
      output: { type: 'string' },
      'no-sources': { type: 'boolean' },
      stages: { type: 'string' },
    },
  });
  if (values.stages && !values.output)
    throw new Error('--stages gives a partial database and requires --output');
  if (values.strict && values['no-sources'])
    throw new Error('--strict and --no-sources are incompatible');

  const outputPath = resolvePathArgument(values.output ?? DEFAULT_DATABASE_PATH);
  const { version, byteCount, wasUpToDate } = await buildContent({
    outputPath,
    isStrict: values.strict,
    useDownloadedSources: !values['no-sources'],
    stageNames: values.stages?.split(','),
    mirrorDirectory: process.env.CONTENT_MIRROR_DIR,
    log: logProgress,
  });
  const status = wasUpToDate ? 'Up to date' : 'Built';
  logProgress(`${status}: ${outputPath} (version ${version}, ${(byteCount / 1e6).toFixed(1)} MB)`);
});
