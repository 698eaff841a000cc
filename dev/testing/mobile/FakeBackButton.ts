import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/** Android's back button. Create it before rendering, and call `jest.restoreAllMocks` afterwards. */
export class FakeBackButton {
  private handlers: (() => boolean | null | undefined)[] = [];

  constructor() {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      const handlePress = (): boolean | null | undefined =>
        handler({ type: 'hardwareBackPress', timeStamp: 0 });
      this.handlers = [handlePress, ...this.handlers];
      return {
        remove: () => (this.handlers = this.handlers.filter((other) => other !== handlePress)),
      };
    });
  }

  /** Calls the handlers from the latest to the earliest, until one returns true. */
  press(): void {
    act(() => void this.handlers.some((handler) => handler()));
  }
}
