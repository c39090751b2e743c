import {createContext, type RefObject, useCallback, useRef} from 'react';
import type {ScrollView, ScrollViewProps, View} from 'react-native';

import {spacing} from '@/theme';

/** Takes the field that has focus, or null when none has. */
type RevealField = (field: View | null) => void;

export const RevealFieldContext = createContext<RevealField>(() => undefined);

interface FieldScrolling {
  revealField: RevealField;
  contentRef: RefObject<View | null>;
  scrollProps: ScrollViewProps & {ref: RefObject<ScrollView | null>};
}

/** Keeps the focused field in view, also when the keyboard shrinks the viewport. */
export function useFieldScrolling(): FieldScrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View | null>(null);
  const viewport = useRef({top: 0, height: 0});

  const revealField = useCallback<RevealField>(field => {
    focusedField.current = field;
    if (!field || !contentRef.current) {
      return;
    }
    field.measureLayout(contentRef.current, (_x, fieldTop, _width, height) => {
      const topAlignedOffset = fieldTop - spacing.md;
      const bottomAlignedOffset =
        fieldTop + height + spacing.md - viewport.current.height;
      const offset = Math.min(
        topAlignedOffset,
        Math.max(viewport.current.top, bottomAlignedOffset),
      );
      scrollRef.current?.scrollTo({y: Math.max(0, offset)});
    });
  }, []);

  return {
    revealField,
    contentRef,
    scrollProps: {
      ref: scrollRef,
      scrollEventThrottle: 50,
      onScroll: ({nativeEvent}) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      },
      onLayout: ({nativeEvent}) => {
        viewport.current.height = nativeEvent.layout.height;
        revealField(focusedField.current);
      },
    },
  };
}
