import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { findChromium } from './findChromium';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'toeboard-chromium-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function createFile(name: string) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, '');
  return filePath;
}

it('finds Chromium on PATH', () => {
  const expectedPath = createFile('chromium-browser');

  expect(findChromium({ PATH: directory })).toBe(expectedPath);
});

it('prefers CHROMIUM_PATH to PATH', () => {
  createFile('chromium');
  const expectedPath = createFile('custom-build');

  expect(findChromium({ CHROMIUM_PATH: expectedPath, PATH: directory })).toBe(expectedPath);
});

it('rejects a CHROMIUM_PATH that is not a file', () => {
  expect(() => findChromium({ CHROMIUM_PATH: directory })).toThrow(`received ${directory}`);
});

it('names the fix when Chromium is not installed', () => {
  expect(() => findChromium({ PATH: directory })).toThrow('Install Chromium, or set CHROMIUM_PATH');
});
