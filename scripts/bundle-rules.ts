export interface BundleSummary {
  platform: string;
  sizeBytes: number;
  /** The source map's `sources`: paths from the repository root, such as `/src/domain/sites/site.ts`. */
  modulePaths: string[];
}

const MAX_BUNDLE_SIZE_BYTES = 8_000_000;
const ENTRY_MODULE_PATH = '/index.tsx';
const DEV_DIRECTORY_PREFIX = '/dev/';

/** Returns one message for each release rule that the bundle violates. */
export function findBundleViolations({
  platform,
  sizeBytes,
  modulePaths,
}: BundleSummary): string[] {
  const violations = modulePaths
    .filter((modulePath) => modulePath.startsWith(DEV_DIRECTORY_PREFIX))
    .map((modulePath) => `The ${platform} bundle contains the development module ${modulePath}.`);

  // If Metro's path format changed, the prefix test above would pass without detecting anything.
  if (!modulePaths.includes(ENTRY_MODULE_PATH)) {
    violations.push(
      `The ${platform} source map lacks ${ENTRY_MODULE_PATH}: its path format is unrecognised.`,
    );
  }
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES) {
    violations.push(
      `The ${platform} bundle is ${sizeBytes} bytes; the limit is ${MAX_BUNDLE_SIZE_BYTES}.`,
    );
  }
  return violations;
}
