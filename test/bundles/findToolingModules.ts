import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';

// Source maps name modules from the root of the repository.
const PRODUCTION_ENTRY = '/app/index.ts';
const TOOLING_MODULE_PATTERN = /^\/(dev|test|bench)\//;

const platformSchema = z.object({ bundle: z.string() });
const metadataSchema = z.object({
  fileMetadata: z.object({ android: platformSchema, ios: platformSchema }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readModulePaths(sourceMapPath: string): string[] {
  return sourceMapSchema.parse(readJson(sourceMapPath)).sources;
}

/** Without this, a missing map or a new path format would pass as a clean build. */
function assertEntryIsMapped(outputDirectory: string): void {
  const { fileMetadata } = metadataSchema.parse(readJson(join(outputDirectory, 'metadata.json')));
  for (const { bundle } of Object.values(fileMetadata)) {
    if (!readModulePaths(join(outputDirectory, `${bundle}.map`)).includes(PRODUCTION_ENTRY)) {
      throw new Error(`The source map of bundle=${bundle} does not list ${PRODUCTION_ENTRY}`);
    }
  }
}

/** The modules from dev/, test/ or bench/ in an `expo export`, its DOM components included. */
export function findToolingModules(outputDirectory: string): string[] {
  assertEntryIsMapped(outputDirectory);
  const modulePaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => readModulePaths(join(outputDirectory, path)));
  return [...new Set(modulePaths)].filter((path) => TOOLING_MODULE_PATTERN.test(path));
}
