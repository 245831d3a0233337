import { tmpdir } from 'node:os';
import path from 'node:path';

/** Built by `npm run content:build:test` from Lutrin's own text and the npm sources. */
export const TEST_CONTENT_PATH = path.join(__dirname, '../../../content/build/test/content.db');

/** Created by the global setup, and removed when Jest exits. */
export const TEST_DIRECTORY = process.env.LUTRIN_TEST_DIRECTORY ?? tmpdir();
