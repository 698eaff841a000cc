import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads each new `message` aloud. The `alert` role makes neither VoiceOver nor TalkBack speak. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
