import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Every mounted tab has its own copy of the header's notices.
const mountedMessages: string[] = [];

/** Sends `message` to the screen reader when it appears, unless another component already shows it. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    if (!mountedMessages.includes(message)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
    mountedMessages.push(message);
    return () => {
      mountedMessages.splice(mountedMessages.indexOf(message), 1);
    };
  }, [message]);
}
