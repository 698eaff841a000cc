import { watchLinkModule } from '../../../modules/watch-link';
import type { WatchLink } from '../watch';

export const nativeWatchLink: WatchLink = {
  send: (message) => watchLinkModule.send(message),
  subscribe(listener) {
    const subscription = watchLinkModule.addListener('onMessage', ({ text }) => listener(text));
    return () => subscription.remove();
  },
};
