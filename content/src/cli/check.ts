import { checkContent } from '../check/checkContent';
import { parseDatabaseArgument, runCommand } from './runCommand';

runCommand(async () => {
  const { lines, defects } = await checkContent(parseDatabaseArgument());
  console.log(lines.join('\n'));
  if (defects.length > 0) throw new Error(`The database has defects:\n${defects.join('\n')}`);
  console.log('No defect found.');
});
