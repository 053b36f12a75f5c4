import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader speak a text as it appears. Returns the props for the view that shows it. */
export default function useAnnouncement(text) {
  useEffect(() => {
    // iOS has no live regions.
    if (text && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return { 'aria-live': 'polite' };
}
