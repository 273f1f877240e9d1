// MEDIA_DIR may be full, read-only, or a network share that has stopped answering.
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Problem } from '@lukluk/domain/api/problem';
import pTimeout from 'p-timeout';

const WITHIN_MS = 15_000;

// Calls share a probe: each write that hangs takes one of Node's four threads with it.
const probes = new Map();

async function probe(mediaDir) {
  const file = join(mediaDir, '.probe');
  try {
    await writeFile(file, 'Lukluk');
    await rm(file, { force: true });
  } finally {
    probes.delete(mediaDir);
  }
}

/** Waits for a write to the folder, and explains its failure to the caller. */
export const awaitWrite = (writing, withinMs = WITHIN_MS) =>
  pTimeout(writing, { milliseconds: withinMs }).catch((error) => {
    const reason = error.code ?? 'no answer';
    throw new Problem(503, 'media_unavailable', `Pictures cannot be stored for now (${reason}).`);
  });

export function checkMediaFolder(mediaDir, withinMs) {
  if (!probes.has(mediaDir)) probes.set(mediaDir, probe(mediaDir));
  return awaitWrite(probes.get(mediaDir), withinMs);
}

/** For start-up, where the system's own error names the path. */
export async function openMediaFolder(mediaDir) {
  await mkdir(mediaDir, { recursive: true });
  await probe(mediaDir);
}
