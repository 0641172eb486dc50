// Runs the same samples in Node as written, and in Hermes as a release build transforms them, and compares the two.
import { execFileSync } from 'node:child_process';
import { mkdirSync, writeFileSync } from 'node:fs';

import { bundleForHermes, bundleForNode } from './hermes/bundle';
import { differences } from './hermes/differences';
import { recordPose } from './hermes/recordPose';

const FOLDER = '.cache/hermes';
const ENTRY = 'scripts/hermes/samples.ts';
const PLATFORM = { linux: 'linux64', darwin: 'osx', win32: 'win64' }[process.platform as string];
const HERMES = process.env.HERMES_PATH ?? `node_modules/hermes-engine-cli/${PLATFORM}-bin/hermes`;

async function main(): Promise<void> {
  const given = `globalThis.poseRecording = ${JSON.stringify(await recordPose())};\n`;
  mkdirSync(FOLDER, { recursive: true });

  function run(name: string, code: string, engine: string, ...flags: string[]): Record<string, unknown> {
    const file = `${FOLDER}/${name}.js`;
    writeFileSync(file, given + code);
    // A zone with clock changes, so that both engines' `Date` has work to do.
    const env = { ...process.env, TZ: 'Europe/Berlin' };
    return JSON.parse(execFileSync(engine, [...flags, file], { env, encoding: 'utf8', maxBuffer: 1e8 }));
  }

  const expected = run('node', await bundleForNode(ENTRY), process.execPath);
  const got = run('hermes', await bundleForHermes(ENTRY), HERMES, '-O', '-w');
  for (const name of Object.keys(expected)) {
    const faults = differences(expected[name], got[name], name);
    console.log(faults.length ? faults.slice(0, 5).join('\n') : `${name}: the same`);
    if (faults.length) process.exitCode = 1;
  }
}

void main();
