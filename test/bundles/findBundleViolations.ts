import { DEMO_PASSWORD } from '../../dev/demo';

export interface Bundle {
  /** JavaScript or Hermes bytecode. Both store an ASCII string literal as its bytes. */
  content: Buffer;
  /** From the source map. Metro writes them relative to the repository, with a leading slash. */
  sourcePaths: string[];
}

const ENTRY_PATH = '/apps/mobile/index.ts';
const TOOLING_PATH_PATTERN = /^\/(dev|test|bench)\/|^\/(apps|packages)\/.*\.test\.tsx?$/;

/** Returns one message for each reason that `bundle` must not be released. */
export function findBundleViolations({ content, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((sourcePath) => TOOLING_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `contains the tooling source ${sourcePath}`);

  // Without this, a change in Metro's path format would let every bundle pass.
  if (!sourcePaths.includes(ENTRY_PATH)) violations.push(`does not list the source ${ENTRY_PATH}`);
  if (content.includes(DEMO_PASSWORD)) violations.push('contains the demo password');
  return violations;
}
