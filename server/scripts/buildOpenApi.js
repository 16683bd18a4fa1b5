// Merges src/<resource>/openapi.yaml into openapi.yaml. With --check, only reports a difference.
import { globSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parse, stringify } from 'yaml';

const SERVER_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_PATH = path.join(SERVER_DIRECTORY, 'openapi.yaml');
const BASE_PATH = path.join(SERVER_DIRECTORY, 'src/openapi.yaml');
const HEADER =
  '# Generated from src/**/openapi.yaml by `npm run build:openapi`. Edit those files.\n';

function readYaml(filePath) {
  return parse(readFileSync(filePath, 'utf8'));
}

function mergeEntries(target, entries, fragmentPath) {
  for (const [key, value] of Object.entries(entries ?? {})) {
    if (key in target) throw new Error(`${fragmentPath} redefines ${key}`);
    target[key] = value;
  }
}

function buildDocument() {
  const document = readYaml(BASE_PATH);
  for (const fragmentPath of globSync('src/*/**/openapi.yaml', { cwd: SERVER_DIRECTORY }).sort()) {
    const fragment = readYaml(path.join(SERVER_DIRECTORY, fragmentPath));
    for (const section of ['paths', 'components']) {
      for (const [key, entries] of Object.entries(fragment[section] ?? {})) {
        document[section][key] ??= {};
        mergeEntries(document[section][key], entries, fragmentPath);
      }
    }
  }
  return HEADER + stringify(document, { aliasDuplicateObjects: false, lineWidth: 100 });
}

if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT_PATH, buildDocument());
} else if (readFileSync(OUTPUT_PATH, 'utf8') !== buildDocument()) {
  console.error('server/openapi.yaml is out of date. Run `npm run generate:api`.');
  process.exitCode = 1;
}
