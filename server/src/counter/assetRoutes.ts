import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import type { Router } from '../http/router';

/** Chrome 109 and Firefox 115 are the last releases for Windows 7. */
const BROWSER_TARGETS = ['chrome109', 'firefox115', 'safari16'];

async function bundleSource(entryPath: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL(entryPath, import.meta.url))],
    target: BROWSER_TARGETS,
    bundle: true,
    minify: true,
    write: false,
  });
  return outputFiles[0].text;
}

const ASSETS = [
  {
    name: 'counter.js',
    mediaType: 'text/javascript',
    loadText: () => bundleSource('browser/main.ts'),
  },
  {
    name: 'counter.css',
    mediaType: 'text/css',
    loadText: () => bundleSource('assets/counter.css'),
  },
  {
    name: 'icon.svg',
    mediaType: 'image/svg+xml',
    loadText: () => readFile(new URL('assets/icon.svg', import.meta.url), 'utf8'),
  },
];

export function registerAssetRoutes(router: Router): void {
  for (const { name, mediaType, loadText } of ASSETS) {
    let cachedText: string | undefined;
    router.get(`/counter/assets/${name}`, async (c) => {
      cachedText ??= await loadText();
      return c.body(cachedText, 200, { 'Content-Type': `${mediaType}; charset=utf-8` });
    });
  }
}
