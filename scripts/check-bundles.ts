import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { z } from 'zod';

import { type BundleSummary, findBundleViolations } from './bundle-rules';
import { METRO_WORKER_ARGUMENTS } from './metro-workers';

const PLATFORMS = ['ios', 'android'] as const;

const exportMetadataSchema = z.object({
  fileMetadata: z.record(z.enum(PLATFORMS), z.object({ bundle: z.string().endsWith('.hbc') })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      ...platformArguments,
      ...METRO_WORKER_ARGUMENTS,
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: path.join(__dirname, '..'), stdio: ['ignore', 'ignore', 'inherit'] },
  );
}

function readBundleSummaries(outputDirectory: string): BundleSummary[] {
  const metadata = exportMetadataSchema.parse(
    readJson(path.join(outputDirectory, 'metadata.json')),
  );
  return PLATFORMS.map((platform) => {
    const bundlePath = path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
    const { sources } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    return { platform, sizeBytes: statSync(bundlePath).size, modulePaths: sources };
  });
}

function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'cooee-bundles-'));
  try {
    exportBundles(outputDirectory);
    const bundles = readBundleSummaries(outputDirectory);
    for (const { platform, sizeBytes, modulePaths } of bundles) {
      console.log(`${platform}: ${(sizeBytes / 1e6).toFixed(2)} MB, ${modulePaths.length} modules`);
    }
    const violations = bundles.flatMap(findBundleViolations);
    if (violations.length > 0) {
      console.error(violations.join('\n'));
      process.exitCode = 1;
    }
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

checkBundles();
