// Runs the Expo CLI as EAS does on a developer's machine: without .env and the variables of .env.example.
import assert from 'node:assert/strict';
import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

const variableNames = readFileSync('.env.example', 'utf8').match(/^EXPO_PUBLIC_\w+/gm);
assert.ok(variableNames, '.env.example defines no EXPO_PUBLIC_ variable');

const env = { ...process.env, EXPO_NO_DOTENV: '1' } as NodeJS.ProcessEnv;
for (const name of variableNames) delete env[name];

function runCommand(command: string, args: string[]): SpawnSyncReturns<string> {
  return spawnSync(command, args, { env, encoding: 'utf8' });
}

test('the app config loads without the variables', () => {
  const { status, stderr } = runCommand('npx', ['expo', 'config']);
  assert.equal(status, 0, stderr);
});

test('the Metro config loads without the variables', () => {
  const { status, stderr } = runCommand('node', ['metro.config.js']);
  assert.equal(status, 0, stderr);
});

test('a release bundle fails without the variables and names each', () => {
  // Gradle and Xcode bundle with this command.
  const { status, stdout, stderr } = runCommand('npx', [
    'expo',
    'export:embed',
    '--platform=android',
    '--dev=false',
    '--bundle-output=dist/unconfigured.bundle',
  ]);
  assert.notEqual(status, 0);
  for (const name of variableNames) assert.match(stdout + stderr, new RegExp(`${name} is not set`));
});
