import { statSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function isFile(filePath: string): boolean {
  return statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
}

/** Returns the executable that `CHROMIUM_PATH` names, or else the first one on `PATH`. */
export function findChromium(environment: Partial<NodeJS.ProcessEnv> = process.env): string {
  const { CHROMIUM_PATH, PATH = '' } = environment;
  if (CHROMIUM_PATH) {
    if (isFile(CHROMIUM_PATH)) return CHROMIUM_PATH;
    throw new Error(`CHROMIUM_PATH must name the Chromium executable, received ${CHROMIUM_PATH}`);
  }

  const executablePath = PATH.split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find(isFile);
  if (executablePath) return executablePath;
  throw new Error(
    `PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Install Chromium, or set CHROMIUM_PATH to its executable.`,
  );
}
