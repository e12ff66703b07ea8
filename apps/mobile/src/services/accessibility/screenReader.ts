import type { ComponentRef } from 'react';
import { AccessibilityInfo, Platform, type PressableProps, type View, type ViewProps } from 'react-native';
import type { Spoken } from '@/utils/spoken';

export type FocusTarget = ComponentRef<typeof View>;

/** A screen reader ignores a move of focus, and cuts an announcement short, until a screen or dialog has slid in. */
export const SETTLE_MS = 500;

/**
 * What to announce when an adjustable control changes, or null if the screen reader says it unasked. TalkBack may read
 * the control's new description, "label, value", and drops that as a repeat only after the very same words.
 */
export function adjustedWords(label: string, value: string): string | null {
  return Platform.OS === 'ios' ? null : `${label}, ${value}`;
}

/** Whether a screen reader offers a control's `actions`, so that it needs no button for them. */
export const OFFERS_ACTIONS: boolean = true;

/** Whether `isScreenReaderOn` is a fact, so that every touch then comes through the screen reader. */
export const DETECTS_SCREEN_READER: boolean = true;

export function isScreenReaderOn(): Promise<boolean> {
  return AccessibilityInfo.isScreenReaderEnabled();
}

export function onScreenReaderChange(listener: (on: boolean) => void): () => void {
  const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
  return () => subscription.remove();
}

export function tellScreenReader(text: string, { interrupt }: { interrupt: boolean }): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: !interrupt });
}

/** For the status line. A phone's screen reader is told by `tellScreenReader`, so a live region would say it twice. */
export function statusProps(_live: boolean): ViewProps {
  return {};
}

/** For an area that scrolls and holds no control, so that a keyboard can reach it. A phone needs nothing. */
export const SCROLL_AREA_PROPS: ViewProps = {};

export function moveFocus(target: FocusTarget): void {
  AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
}

/** For what `controlProps` cannot express. A phone has no such thing. */
export function describeControl(_target: FocusTarget, _hint: string): void {}

/** Binds the two-finger double tap and the scrub gesture of VoiceOver. */
export function gestureProps({ onToggle, onEscape }: { onToggle(): void; onEscape?(): void }): ViewProps {
  // React Native delivers the double tap under one name, and only to a view that has the other. See its patch.
  const magicTap = { onMagicTap: onToggle, onAccessibilityMagicTap: onToggle };
  // A gesture climbs from the focused view through its native parents, and a flattened view is nobody's parent.
  return { ...magicTap, onAccessibilityEscape: onEscape, collapsable: false };
}

export function controlProps(spoken: Spoken): PressableProps {
  const { label, hint, value, checked, selected, actions = [], holdAction, onAdjust } = spoken;
  const named = [
    ...actions.map((action) => ({ name: action.label, ...action })),
    // Android sends this name for TalkBack's double tap and hold when it does not pass the touch through.
    ...(holdAction ? [{ name: 'longpress', ...holdAction }] : []),
  ];
  const adjustments = onAdjust
    ? [
        { name: 'increment', label: undefined, run: () => onAdjust(1) },
        { name: 'decrement', label: undefined, run: () => onAdjust(-1) },
      ]
    : [];
  const all = [...named, ...adjustments];
  // iOS sends the adjustments undeclared, and would list declared ones as actions under their raw names.
  const declared = Platform.OS === 'ios' ? named : all;

  return {
    accessible: true,
    accessibilityRole: onAdjust ? 'adjustable' : checked === undefined ? 'button' : 'switch',
    accessibilityLabel: label,
    accessibilityHint: hint,
    accessibilityValue: { text: value },
    accessibilityState: { checked, selected },
    accessibilityActions: declared.map((action) => ({ name: action.name, label: action.label })),
    onAccessibilityAction: (event) => all.find(({ name }) => name === event.nativeEvent.actionName)?.run(),
  };
}
