import path from 'node:path';
import {
  WATCH_PROTOCOL_VERSION,
  watchCommandSchema,
  watchSnapshotSchema,
} from '@traccia/domain/watch';
import command from '../../../packages/domain/src/watch/fixtures/command.json';
import snapshot from '../../../packages/domain/src/watch/fixtures/snapshot.json';
import { REPOSITORY_DIRECTORY } from '../../environment';
import { getEnumValues, getFieldTypes, parseSourceFile } from './nativeSource';

describe.each([
  { file: 'targets/watch/Messages.swift', int64: 'Int64', versionName: 'protocolVersion' },
  {
    file: 'wear/src/main/java/app/traccia/wear/Messages.kt',
    int64: 'Long',
    versionName: 'PROTOCOL_VERSION',
  },
])('$file', ({ file, int64, versionName }) => {
  const root = parseSourceFile(path.join(REPOSITORY_DIRECTORY, 'apps/mobile', file));

  it.each([
    { typeName: 'Command', fixture: command },
    { typeName: 'Snapshot', fixture: snapshot },
    { typeName: 'Figure', fixture: snapshot.speed },
    { typeName: 'Labels', fixture: snapshot.labels },
  ])('has exactly the fields of the fixture in $typeName', ({ typeName, fixture }) => {
    expect(Object.keys(getFieldTypes(root, typeName))).toEqual(Object.keys(fixture));
  });

  it('makes exactly the nullable snapshot fields optional', () => {
    const expectedNames = Object.entries(watchSnapshotSchema.shape)
      .filter(([, schema]) => schema.safeParse(null).success)
      .map(([name]) => name);

    const optionalNames = Object.entries(getFieldTypes(root, 'Snapshot'))
      .filter(([, type]) => type.endsWith('?'))
      .map(([name]) => name);

    expect(optionalNames).toEqual(expectedNames);
  });

  it('holds epoch milliseconds in 64 bits', () => {
    expect(getFieldTypes(root, 'Command').sentT).toBe(int64);
    expect(getFieldTypes(root, 'Snapshot').sequence).toBe(int64);
  });

  it.each([
    { typeName: 'CommandType', expectedValues: watchCommandSchema.shape.type.options },
    { typeName: 'Status', expectedValues: watchSnapshotSchema.shape.status.options },
  ])('has the values of the schema in $typeName', ({ typeName, expectedValues }) => {
    expect(getEnumValues(root, typeName)).toEqual(expectedValues);
  });

  it('has the protocol version', () => {
    expect(root.text()).toContain(`${versionName} = ${WATCH_PROTOCOL_VERSION}\n`);
  });
});
