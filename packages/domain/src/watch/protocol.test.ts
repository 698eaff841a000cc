import command from './fixtures/command.json';
import snapshot from './fixtures/snapshot.json';
import { parseWatchCommand, watchSnapshotSchema } from './protocol';

it('parses the command fixture without loss', () => {
  expect(parseWatchCommand(JSON.stringify(command))).toEqual(command);
});

it('parses the snapshot fixture without loss', () => {
  expect(watchSnapshotSchema.parse(snapshot)).toEqual(snapshot);
});

it('accepts a command without sessionId, as Swift encodes nil', () => {
  expect(parseWatchCommand(JSON.stringify({ ...command, sessionId: undefined }))?.id).toBe(
    command.id,
  );
});

it.each([
  ['text that is not JSON', '{"version":'],
  ['another version', JSON.stringify({ ...command, version: 2 })],
  ['an unknown type', JSON.stringify({ ...command, type: 'discard' })],
  ['a missing time', JSON.stringify({ ...command, sentT: undefined })],
])('rejects %s', (_description, text) => {
  expect(parseWatchCommand(text)).toBeNull();
});
