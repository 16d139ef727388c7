import { createContext, useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View } from 'react-native';
import { spacing } from '../theme';

/** A field reports its view while it has the focus or a failed upload, and null afterwards. */
export const FocusedFieldContext = createContext<((field: View | null) => void) | null>(null);

interface FieldReveal {
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** For the view that wraps the scrolled content. */
  contentRef: RefObject<View | null>;
  setFocusedField: (field: View | null) => void;
}

/** Keeps the focused field and its error in a scroll view that the keyboard shrinks. */
export function useFieldReveal(): FieldReveal {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldRef = useRef<View>(null);
  const viewport = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((): void => {
    if (!contentRef.current) return;
    fieldRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const minimumOffset = top + height + spacing.sm - viewport.current.height;
      if (minimumOffset > viewport.current.offset)
        scrollRef.current?.scrollTo({ y: Math.min(minimumOffset, top), animated: false });
    });
  }, []);
  const setFocusedField = useCallback(
    (field: View | null): void => {
      fieldRef.current = field;
      revealField();
    },
    [revealField],
  );

  return {
    contentRef,
    setFocusedField,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onScroll: (event) => {
        viewport.current.offset = event.nativeEvent.contentOffset.y;
      },
      onLayout: (event) => {
        viewport.current.height = event.nativeEvent.layout.height;
        revealField();
      },
      onContentSizeChange: revealField,
    },
  };
}
