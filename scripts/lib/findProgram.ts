import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The first that exists of a path that the user named, commands on the PATH, and the usual places. */
export function findProgram(
  named: string | undefined,
  commands: string[],
  places: string[],
): string | undefined {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => commands.map((name) => join(folder, name)));
  return [named ?? '', ...onPath, ...places].find(existsSync);
}
