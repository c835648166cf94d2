/** Exports the iOS and Android production bundles, and fails if one holds development code. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './python';

const PLATFORMS = ['ios', 'android'];
const DEVELOPMENT_SOURCE =
  /^\/?(dev|e2e|test-support|benchmarks)\/|^(?!.*node_modules).*\/testSupport\//;

function listBundledSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources)
    .map((source: string) => source.replace(REPOSITORY_DIRECTORY, ''));
}

function checkBundle(outputDirectory: string, platform: string): void {
  const sources = listBundledSources(outputDirectory, platform);
  if (!sources.includes('/services/createNativeServices.ts')) {
    throw new Error(`The ${platform} source map does not list services/createNativeServices.ts.`);
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} bundle holds ${developmentSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none for development.`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-bundles-'));
try {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') options.push('--no-bytecode');
  execFileSync(
    'npx',
    ['expo', 'export', ...options, '--source-maps', '--output-dir', outputDirectory],
    {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, PORCHLIGHT_API_URL: 'https://porchlight.example' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true });
}
