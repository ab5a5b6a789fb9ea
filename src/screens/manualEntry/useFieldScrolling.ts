import { useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, LayoutRectangle, ScrollView } from 'react-native';

import { spacing } from '../../theme';

export interface FieldScrollHandlers {
  onLayout: (event: LayoutChangeEvent) => void;
  onFocus: () => void;
}

interface FieldScrolling {
  scrollViewProps: {
    ref: RefObject<ScrollView | null>;
    onLayout: (event: LayoutChangeEvent) => void;
  };
  /** Returns the handlers for a field that is a direct child of the scroll view's content. */
  getFieldHandlers: (fieldName: string) => FieldScrollHandlers;
}

/** Keeps the focused field and its error visible when the keyboard shrinks the scroll view. */
export function useFieldScrolling(): FieldScrolling {
  const scrollViewRef = useRef<ScrollView>(null);
  const viewportHeightRef = useRef(0);
  const fieldLayoutsRef = useRef(new Map<string, LayoutRectangle>());
  const focusedFieldRef = useRef('');

  function scrollToFocusedField(): void {
    const layout = fieldLayoutsRef.current.get(focusedFieldRef.current);
    if (layout) {
      const bottomAlignedOffset = layout.y + layout.height + spacing.sm - viewportHeightRef.current;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, bottomAlignedOffset) });
    }
  }

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout(event) {
        viewportHeightRef.current = event.nativeEvent.layout.height;
        scrollToFocusedField();
      },
    },
    getFieldHandlers: fieldName => ({
      onLayout(event) {
        fieldLayoutsRef.current.set(fieldName, event.nativeEvent.layout);
        scrollToFocusedField();
      },
      onFocus() {
        focusedFieldRef.current = fieldName;
        scrollToFocusedField();
      },
    }),
  };
}
