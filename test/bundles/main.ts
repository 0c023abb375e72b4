import { fileURLToPath } from 'node:url';
import { findToolingModules } from './findToolingModules';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../app/dist', import.meta.url));

const toolingModules = findToolingModules(OUTPUT_DIRECTORY);
if (toolingModules.length === 0) {
  console.log('The production bundles hold nothing from dev/, test/ or bench/.');
} else {
  console.error(
    ['The production bundles must not hold these modules:', ...toolingModules].join('\n  '),
  );
  process.exitCode = 1;
}
