import { hasValidCoordinates, type Recording, type TrackPoint } from '../tracking';

const GPX_START = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Traccia" xmlns="http://www.topografix.com/GPX/1/1" xmlns:traccia="urn:traccia:gpx:1">`;

function escapeXml(text: string): string {
  return text.replace(/[<>&]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatTime(t: number): string {
  return new Date(t).toISOString();
}

function writeElement(name: string, content: string | number | null): string {
  return content === null || content === '' ? '' : `<${name}>${content}</${name}>`;
}

function writePoint({ t, lat, lon, altM, accuracyM, speedMs }: TrackPoint): string {
  const extensions =
    writeElement('traccia:accuracy', accuracyM) + writeElement('traccia:speed', speedMs);
  const content =
    writeElement('ele', altM) +
    writeElement('time', formatTime(t)) +
    writeElement('extensions', extensions);
  return `<trkpt lat="${lat}" lon="${lon}">${content}</trkpt>`;
}

/**
 * A GPX 1.1 track with one segment per recording, without the points that a trim removes.
 * Pauses, and the time between recordings, are extensions that `parseGpx` reads back.
 */
export function writeGpx(name: string, recordings: readonly Recording[]): string {
  const pauses = recordings.flatMap((recording, index) => {
    const next = recordings[index + 1];
    const endT = (recording.trim ?? recording).endT;
    return [
      ...recording.pauses,
      ...(next ? [{ startT: endT, endT: (next.trim ?? next).startT }] : []),
    ];
  });
  const pauseElements = pauses.map(
    ({ startT, endT }) =>
      `<traccia:pause start="${formatTime(startT)}" end="${formatTime(endT)}"/>`,
  );
  const segments = recordings.map((recording) => {
    const { startT, endT } = recording.trim ?? recording;
    const points = recording.points.filter(
      (point) => point.t >= startT && point.t <= endT && hasValidCoordinates(point),
    );
    return `<trkseg>\n${points.map(writePoint).join('\n')}\n</trkseg>`;
  });
  return [
    GPX_START,
    `<trk>${writeElement('name', escapeXml(name))}<type>AlpineSki</type>`,
    writeElement('extensions', pauseElements.join('')),
    ...segments,
    '</trk>\n</gpx>\n',
  ].join('\n');
}
