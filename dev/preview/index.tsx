import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { DesktopPage } from './phone/DesktopPage';
import { launchPhone } from './phone/launchPhone';

const DESKTOP_MIN_WIDTH = 860;

if (window.innerWidth >= DESKTOP_MIN_WIDTH) {
  registerRootComponent(DesktopPage);
} else {
  void launchPhone().then((phone) => registerRootComponent(() => phone));
}
