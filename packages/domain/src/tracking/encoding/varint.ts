/** LEB128 integers. Arithmetic replaces bit shifts because timestamps exceed 32 bits. */

const MAX_VARINT_BYTE_COUNT = 8;

export function writeVarint(bytes: number[], value: number): void {
  let remainder = value;
  while (remainder >= 128) {
    bytes.push((remainder % 128) + 128);
    remainder = Math.floor(remainder / 128);
  }
  bytes.push(remainder);
}

export class VarintReader {
  private offset = 0;

  constructor(private readonly bytes: Uint8Array) {}

  get isAtEnd(): boolean {
    return this.offset === this.bytes.length;
  }

  /** Returns `NaN` when the value is truncated or too long. */
  readVarint(): number {
    let value = 0;
    let scale = 1;
    for (let count = 0; count < MAX_VARINT_BYTE_COUNT; count++) {
      const byte = this.bytes[this.offset++];
      if (byte === undefined) break;
      value += (byte & 127) * scale;
      if (byte < 128) return value;
      scale *= 128;
    }
    return NaN;
  }
}

/** Maps 0, -1, 1, -2 to 0, 1, 2, 3, so that a small negative value takes few bytes. */
export function encodeZigzag(value: number): number {
  return value < 0 ? -2 * value - 1 : 2 * value;
}

export function decodeZigzag(value: number): number {
  return (value & 1) === 0 ? value / 2 : -(value + 1) / 2;
}
