/** Writes server/openapi.json and the app's types. With --check, fails if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import generateTypes, { astToString } from 'openapi-typescript';

import { getVenvProgram, REPOSITORY_DIRECTORY, SERVER_DIRECTORY } from './python';

const TYPES_HEADER = '// Generated from server/openapi.json by `npm run generate:api`.\n\n';

async function main(): Promise<void> {
  const document = execFileSync(getVenvProgram('python'), ['-m', 'dev.print_openapi'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const types = astToString(await generateTypes(document, { defaultNonNullable: false }));
  const outputs = { 'server/openapi.json': document, 'lib/api/schema.d.ts': TYPES_HEADER + types };

  for (const [relativePath, contents] of Object.entries(outputs)) {
    const outputPath = path.join(REPOSITORY_DIRECTORY, relativePath);
    if (!process.argv.includes('--check')) {
      writeFileSync(outputPath, contents);
    } else if (readFileSync(outputPath, 'utf8') !== contents) {
      console.error(`${relativePath} is stale. Run: npm run generate:api`);
      process.exitCode = 1;
    }
  }
}

void main();
