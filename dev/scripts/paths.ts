import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const FUNCTIONS_DIRECTORY = path.join(ROOT_DIRECTORY, 'firebase/functions');
/** Emulator data, logs and temporary builds. Git ignores it. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');
