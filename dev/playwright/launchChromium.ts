import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

export function findChromium(): string {
  const searchPaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((entry: string) => path.join(entry, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? searchPaths.find(existsSync);
  if (!executablePath) throw new Error('Command "chromium" is not on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      // Skia needs WebGL, which then runs in software.
      '--enable-unsafe-swiftshader',
    ],
  });
}
