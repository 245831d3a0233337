import fs from 'node:fs';
import path from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { listFiles } from '../files';

function parseYamlList(filePath: string, fileName: string): unknown[] {
  try {
    return z.array(z.unknown()).parse(parse(fs.readFileSync(filePath, 'utf8')));
  } catch (error) {
    throw new Error(`${fileName} is not a YAML list: ${(error as Error).message}`, {
      cause: error,
    });
  }
}

/**
 * Returns the validated items of every `.yaml` file in `directory`.
 * An error names the file, and the item by its `nameField`.
 */
export function readYamlLists<Item extends object>(
  directory: string,
  schema: z.ZodType<Item>,
  nameField: string,
): (Item & { fileName: string })[] {
  return listFiles(directory, '.yaml').flatMap((filePath) => {
    const fileName = path.relative(path.dirname(directory), filePath);
    return parseYamlList(filePath, fileName).map((item, index) => {
      const result = schema.safeParse(item);
      if (result.success) return { ...result.data, fileName };
      const name = (item as Record<string, unknown> | null)?.[nameField] ?? `item ${index + 1}`;
      throw new Error(`${fileName}: "${String(name)}": ${z.prettifyError(result.error)}`);
    });
  });
}
