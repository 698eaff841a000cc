import { Parser } from 'htmlparser2';
import { roundTrackPoint, type TimeRange, type TrackPoint } from '../tracking';
import { createTrackFile, TrackFileError, type TrackFile } from './trackFile';
import { parseOptionalNumber, parseTime } from './values';

/** The attributes and the texts of the elements inside one `trkpt`, by name without a prefix. */
type PointFields = Partial<Record<string, string>>;

function removePrefix(name: string): string {
  return name.slice(name.indexOf(':') + 1);
}

/** Reads the track points of a GPX 1.0 or 1.1 file piece by piece. Throws `TrackFileError`. */
export class GpxParser {
  private readonly points: TrackPoint[] = [];
  private readonly pauses: TimeRange[] = [];
  private pointCount = 0;
  private hasRoot = false;
  private isRootClosed = false;
  private fields: PointFields | null = null;
  private text = '';
  private readonly parser = new Parser(
    {
      onopentag: (name, attributes) => this.openElement(removePrefix(name), attributes),
      ontext: (text) => (this.text += text),
      onclosetag: (name) => this.closeElement(removePrefix(name)),
    },
    { xmlMode: true },
  );

  write(text: string): void {
    this.parser.write(text);
  }

  end(): TrackFile {
    if (!this.hasRoot) throw new TrackFileError('unknown_format', 'The file has no <gpx> element');
    if (!this.isRootClosed) {
      throw new TrackFileError('incomplete_file', 'The GPX file ends before </gpx>');
    }
    if (this.pointCount === 0) throw new TrackFileError('no_points', 'The GPX file has no points');
    if (this.points.length === 0) {
      throw new TrackFileError('no_times', 'The GPX file has no <trkpt> with a <time>');
    }
    return createTrackFile(this.points, this.pauses);
  }

  private openElement(name: string, attributes: PointFields): void {
    if (!this.hasRoot && name !== 'gpx') {
      throw new TrackFileError(
        'unknown_format',
        `The root element must be <gpx>, received <${name}>`,
      );
    }
    this.hasRoot = true;
    this.text = '';
    if (name === 'trkpt') this.fields = { lat: attributes.lat, lon: attributes.lon };
    // A planned route has points and no times.
    else if (name === 'rtept') this.pointCount++;
    // Slopes writes the speed as an attribute of <gte:gps>.
    else if (name === 'gps' && this.fields) this.fields.speed = attributes.speed;
    else if (name === 'pause' && attributes.start && attributes.end) {
      const startT = parseTime(attributes.start, 'Pause: start');
      this.pauses.push({ startT, endT: Math.max(startT, parseTime(attributes.end, 'Pause: end')) });
    }
  }

  private closeElement(name: string): void {
    if (name === 'gpx') this.isRootClosed = true;
    if (!this.fields) return;
    if (name === 'trkpt') {
      this.addPoint(this.fields);
      this.fields = null;
    } else {
      this.fields[name] ??= this.text;
    }
  }

  private addPoint({ time, lat, lon, ele, accuracy, speed }: PointFields): void {
    const location = `Track point ${++this.pointCount}`;
    if (!time?.trim()) return;
    this.points.push(
      roundTrackPoint({
        t: parseTime(time, `${location}: time`),
        lat: parseOptionalNumber(lat, `${location}: lat`) ?? NaN,
        lon: parseOptionalNumber(lon, `${location}: lon`) ?? NaN,
        altM: parseOptionalNumber(ele, `${location}: ele`),
        accuracyM: parseOptionalNumber(accuracy, `${location}: accuracy`),
        speedMs: parseOptionalNumber(speed, `${location}: speed`),
      }),
    );
  }
}

export function parseGpx(text: string): TrackFile {
  const parser = new GpxParser();
  parser.write(text);
  return parser.end();
}
