import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { clamp } from '@/domain/numbers';

import type { SideScrollRef } from '../../ui/side-scroll';

interface ColumnScroll {
  /** The first column that is mostly in view. In a store, so that scrolling renders only columns. */
  first: StoreApi<number>;
  scrollProps: ComponentProps<typeof ScrollView>;
  jumpTo: (column: number) => void;
}

/** Tracks the sideways scroll by column, and brings a newly picked column into view. */
export function useColumnScroll(
  columnWidth: number,
  count: number,
  inView: number,
  picked: number,
): ColumnScroll {
  const ref = useRef<SideScrollRef>(null);
  const lead = Math.floor((inView - 1) / 2);
  const [first] = useState(() => createStore(() => Math.max(picked - lead, 0)));

  function jumpTo(column: number): void {
    const x = clamp(column, 0, Math.max(count - inView, 0)) * columnWidth;
    ref.current?.scrollTo({ x, animated: false });
  }

  const reveal = useEffectEvent((column: number) => {
    const place = column - first.getState();
    if (place < 0 || place + 1 > inView) jumpTo(column - lead);
  });
  useEffect(() => reveal(picked), [picked]);

  return {
    first,
    jumpTo,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      // Nothing can be scrolled to before the content has its size.
      onContentSizeChange: () => jumpTo(first.getState()),
      onScroll: ({ nativeEvent }) =>
        first.setState(Math.max(Math.round(nativeEvent.contentOffset.x / columnWidth), 0)),
    },
  };
}
