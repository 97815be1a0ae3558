import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FullConfig } from '@playwright/test';
import type { TourOptions } from './tourFixtures';

const STYLESHEET = `
  body { margin: 24px; background: #dfe3ea; font-family: system-ui, sans-serif; }
  nav { columns: 240px; }
  nav a { display: block; }
  section { display: flex; align-items: start; gap: 16px; overflow-x: auto; }
  figure { margin: 0; }
`;

function renderScene(screenshotDirectory: string, sceneName: string): string {
  const figures = readdirSync(path.join(screenshotDirectory, sceneName)).map((fileName) => {
    const [language, width, theme] = path.basename(fileName, '.png').split('-');
    const image = `<img src="${sceneName}/${fileName}" width="${width}" loading="lazy" alt="">`;
    return `<figure><figcaption>${language}, ${width} pt, ${theme}</figcaption>${image}</figure>`;
  });
  return `<h2 id="${sceneName}">${sceneName}</h2><section>${figures.join('')}</section>`;
}

/** Global teardown: lists every image in the directory, including those of earlier runs. */
export default function writeScreenshotIndex(config: FullConfig<TourOptions>): void {
  const screenshotDirectory = config.projects[0]!.use.screenshotDirectory!;
  mkdirSync(screenshotDirectory, { recursive: true });
  const sceneNames = readdirSync(screenshotDirectory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => entry.name);
  const lines = [
    '<!doctype html>',
    '<meta charset="utf-8">',
    '<title>Toeboard screenshots</title>',
    `<style>${STYLESHEET}</style>`,
    `<nav>${sceneNames.map((name) => `<a href="#${name}">${name}</a>`).join('')}</nav>`,
    ...sceneNames.map((name) => renderScene(screenshotDirectory, name)),
  ];
  const indexPath = path.join(screenshotDirectory, 'index.html');
  writeFileSync(indexPath, lines.join('\n'));
  console.log(`Wrote ${indexPath} with ${sceneNames.length} scenes`);
}
