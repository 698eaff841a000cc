import { watchLinkModule } from '../../../modules/watch-link';
import { nativeWatchLink } from './watch';

const mockRemove = jest.fn();

jest.mock('../../../modules/watch-link', () => ({
  watchLinkModule: { send: jest.fn(), addListener: jest.fn(() => ({ remove: mockRemove })) },
}));

it('passes a message to the native module', () => {
  nativeWatchLink.send('{"sequence":1}');

  expect(watchLinkModule.send).toHaveBeenCalledWith('{"sequence":1}');
});

it('reports the text of a native message event', () => {
  const listener = jest.fn();
  nativeWatchLink.subscribe(listener);

  jest.mocked(watchLinkModule.addListener).mock.lastCall?.[1]({ text: '{"type":"start"}' });

  expect(listener).toHaveBeenCalledWith('{"type":"start"}');
});

it('removes the native listener on unsubscribe', () => {
  nativeWatchLink.subscribe(jest.fn())();

  expect(mockRemove).toHaveBeenCalledTimes(1);
});
