const { readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');

Object.assign(process.env, parseEnv(readFileSync('.env.example', 'utf8')));
