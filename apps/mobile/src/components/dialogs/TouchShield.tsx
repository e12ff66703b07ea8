import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { DETECTS_SCREEN_READER } from '@/services/accessibility/screenReader';
import { useAnnouncer } from '@/stores/announcer';
import { useDialogs } from '@/stores/dialogs';

/**
 * Takes the touches that come just after a dialog opens, changes or closes, so that the second tap of a double tap
 * never reaches what the first uncovered. A screen reader's double tap is one press, and needs no shield.
 */
export function TouchShield() {
  const changing = useDialogs((state) => state.changing);
  const screenReaderOn = useAnnouncer((state) => state.screenReaderOn) && DETECTS_SCREEN_READER;
  // A browser aims a tap where the finger lifts, so the shield outstays a touch that began on it.
  const [touched, setTouched] = useState(false);
  if (screenReaderOn || !(changing || touched)) return null;
  const release = () => setTimeout(() => setTouched(false));
  return (
    <View
      aria-hidden
      testID="touch-shield"
      collapsable={false}
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => {
        // A browser would take the focus from a dialog's field.
        event.preventDefault();
        setTouched(true);
      }}
      onResponderRelease={release}
      onResponderTerminate={release}
    />
  );
}
