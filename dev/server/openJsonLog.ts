import { appendFileSync, existsSync, readFileSync } from 'node:fs';

/** An append-only JSON Lines file, which several processes can share without a lock. */
export function openJsonLog<Entry>(path: string) {
  return {
    appendEntry: (entry: Entry) => appendFileSync(path, `${JSON.stringify(entry)}\n`),
    readEntries(): Entry[] {
      const lines = existsSync(path) ? readFileSync(path, 'utf8').split('\n').slice(0, -1) : [];
      return lines.map((line) => JSON.parse(line));
    },
  };
}
