import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

const OUTPUT_DIRECTORY = 'dist/phone';
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|e2e|src\/testing|server\/(src|test)|node_modules\/(react-dom|react-native-web))\//;

execFileSync(
  'npx',
  [
    'expo',
    'export',
    '--platform',
    'ios',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
  ],
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of ['ios', 'android']) {
  const [bundlePath] = globSync(`${OUTPUT_DIRECTORY}/_expo/static/js/${platform}/*.hbc`);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));

  test(`the ${platform} bundle is Hermes bytecode`, () => {
    assert.equal(readFileSync(bundlePath).toString('hex', 0, 8), HERMES_MAGIC_NUMBER);
  });

  test(`the ${platform} bundle holds the app`, () => {
    assert.ok(sources.some((source) => /^\/?src\/App\.js$/.test(source)));
  });

  test(`the ${platform} bundle holds no development, test or server source`, () => {
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );
  });
}
