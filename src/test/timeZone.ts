import { runInThisContext } from 'node:vm';

// Jest gives a test a copy of `process`, and the engine's clock follows only the real one.
const { env } = runInThisContext('process') as NodeJS.Process;

/** Runs synchronous work with the device in another time zone. */
export function inTimeZone<T>(zone: string, work: () => T): T {
  const home = env.TZ;
  env.TZ = zone;
  try {
    return work();
  } finally {
    if (home === undefined) delete env.TZ;
    else env.TZ = home;
  }
}
