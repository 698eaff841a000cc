import type { Haptics } from '@traccia/mobile/src/platform/system';

type HapticKind = Parameters<Haptics['play']>[0];

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  play(kind: HapticKind): void {
    this.playedKinds.push(kind);
  }
}
