import { createInterface } from 'node:readline';
import { openContentDatabase } from '../openDatabase';
import { answerRequest } from '../query/answerRequest';
import { parseDatabaseArgument, runCommand } from './runCommand';

runCommand(async () => {
  const database = openContentDatabase(parseDatabaseArgument());
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await answerRequest(database, line)));
  }
});
