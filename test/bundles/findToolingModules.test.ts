import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { findToolingModules } from './findToolingModules';

const ANDROID_BUNDLE = '_expo/static/js/android/index.hbc';
const IOS_BUNDLE = '_expo/static/js/ios/index.hbc';
const PRODUCTION_MODULES = [
  '/app/index.ts',
  '/domain/src/geo/distance.ts',
  '/node_modules/library/dev/index.js',
];

let outputDirectory;

function writeJson(path, content) {
  const absolutePath = join(outputDirectory, path);
  mkdirSync(dirname(absolutePath), { recursive: true });
  writeFileSync(absolutePath, JSON.stringify(content));
}

beforeEach(() => {
  outputDirectory = mkdtempSync(join(tmpdir(), 'medunitsa-bundles-'));
  writeJson('metadata.json', {
    fileMetadata: { android: { bundle: ANDROID_BUNDLE }, ios: { bundle: IOS_BUNDLE } },
  });
  writeJson(`${ANDROID_BUNDLE}.map`, { sources: PRODUCTION_MODULES });
  writeJson(`${IOS_BUNDLE}.map`, { sources: PRODUCTION_MODULES });
});
afterEach(() => rmSync(outputDirectory, { recursive: true }));

test('finds nothing in a clean build', () => {
  expect(findToolingModules(outputDirectory)).toEqual([]);
});

test.each(['/dev/backend/memoryServer.ts', '/test/support/testClock.ts', '/bench/main.ts'])(
  "finds %s in one platform's bundle",
  (modulePath) => {
    writeJson(`${IOS_BUNDLE}.map`, { sources: [...PRODUCTION_MODULES, modulePath] });
    expect(findToolingModules(outputDirectory)).toEqual([modulePath]);
  },
);

test("finds a module in a DOM component's bundle", () => {
  writeJson('www.bundle/component.js.map', { sources: ['/dev/app/devServerUrl.ts'] });
  expect(findToolingModules(outputDirectory)).toEqual(['/dev/app/devServerUrl.ts']);
});

test('throws when a bundle has no source map', () => {
  rmSync(join(outputDirectory, `${ANDROID_BUNDLE}.map`));
  expect(() => findToolingModules(outputDirectory)).toThrow('ENOENT');
});

test('throws when module paths have another format', () => {
  writeJson(`${IOS_BUNDLE}.map`, { sources: ['index.ts', '../dev/backend/memoryServer.ts'] });
  expect(() => findToolingModules(outputDirectory)).toThrow('does not list /app/index.ts');
});
