import { render, screen } from '@testing-library/react-native';
import { createTestApp } from '@traccia/dev/testing/mobile/createTestApp';
import { FakeBackButton } from '@traccia/dev/testing/mobile/FakeBackButton';
import type { ReactNode } from 'react';
import { Keyboard, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { AppProviders } from '../AppProviders';
import { Overlay, OverlayHost } from './Overlay';
import { Sheet } from './Sheet';

const WINDOW_INSETS = { top: 24, right: 0, bottom: 48, left: 0 };

async function renderInHost(content: ReactNode) {
  const { services } = await createTestApp();
  render(<>{content}</>, {
    wrapper: ({ children }) => (
      <SafeAreaInsetsContext value={WINDOW_INSETS}>
        <AppProviders services={services}>
          <OverlayHost>
            <Text>Screen</Text>
            {children}
          </OverlayHost>
        </AppProviders>
      </SafeAreaInsetsContext>
    ),
  });
}

function createOverlay(label: string, onClose = jest.fn()) {
  return (
    <Overlay key={label} label={label} justify="center" onClose={onClose}>
      <Text>{label}</Text>
    </Overlay>
  );
}

afterEach(() => jest.restoreAllMocks());

describe('Overlay', () => {
  it('hides the screen from VoiceOver', async () => {
    await renderInHost(createOverlay('Dialog'));

    expect(screen.UNSAFE_queryAllByProps({ accessibilityElementsHidden: true })).not.toEqual([]);
  });

  it('dismisses the keyboard', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await renderInHost(createOverlay('Dialog'));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('gives the back button to the top overlay after a lower one renders again', async () => {
    const backButton = new FakeBackButton();
    const closeTop = jest.fn();
    const topOverlay = createOverlay('Top', closeTop);
    await renderInHost([createOverlay('Bottom'), topOverlay]);
    screen.rerender(<>{[createOverlay('Bottom'), topOverlay]}</>);

    backButton.press();

    expect(closeTop).toHaveBeenCalled();
  });
});

describe('Sheet', () => {
  it("clears the window's bottom inset when it opens from a tab", async () => {
    await renderInHost(
      <SafeAreaInsetsContext value={{ ...WINDOW_INSETS, bottom: 0 }}>
        <Sheet isVisible title="Sheet" onClose={jest.fn()}>
          <Text>Content</Text>
        </Sheet>
      </SafeAreaInsetsContext>,
    );

    expect(await screen.findByTestId('sheet')).toHaveStyle({ paddingBottom: 48 });
  });
});
