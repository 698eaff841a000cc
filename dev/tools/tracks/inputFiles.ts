import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseLiftFeature } from '@traccia/domain/openSkiData';
import { createRecording, parseTrackFile } from '@traccia/domain/trackFiles';
import { createTrailIndex, type Recording, type TrailIndex } from '@traccia/domain/tracking';
import { z } from 'zod';

const featureCollectionSchema = z.object({ features: z.array(z.unknown()) });

/** npm runs scripts in the project root, and names the caller's directory in `INIT_CWD`. */
export function resolveCallerPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', filePath);
}

export function describeError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error).replace(/\s*\n\s*/g, ' ');
  return error instanceof Error ? error.message : String(error);
}

function readText(filePath: string): string {
  return new TextDecoder().decode(readFileSync(resolveCallerPath(filePath)));
}

export function readJson(filePath: string): unknown {
  return JSON.parse(readText(filePath));
}

export function readRecording(filePath: string): Recording {
  return createRecording(parseTrackFile(readText(filePath)));
}

export function readFeatures(filePath: string): unknown[] {
  return featureCollectionSchema.parse(readJson(filePath)).features;
}

/** Indexes an OpenSkiData `lifts.geojson` as one trail map without slopes. */
export function readLiftIndex(filePath: string): TrailIndex {
  try {
    const lifts = readFeatures(filePath).flatMap((feature) => parseLiftFeature(feature) ?? []);
    return createTrailIndex([{ resortId: filePath, lifts, slopes: [] }]);
  } catch (cause) {
    throw new Error(`${filePath}: cannot read OpenSkiData lifts: ${describeError(cause)}`, {
      cause,
    });
  }
}
