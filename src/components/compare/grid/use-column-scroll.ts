import { useEffect, useEffectEvent, useRef, useState, type ComponentProps } from 'react';
import type { ScrollView } from 'react-native';

import { clamp } from '@/domain/numbers';

import type { SideScrollRef } from '../../ui/side-scroll';

interface ColumnScroll {
  /** The first column of which most is in view. */
  first: number;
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
  const [scrolledTo, setScrolledTo] = useState(picked - lead);
  const first = clamp(scrolledTo, 0, count - 1);

  function jumpTo(column: number): void {
    const target = clamp(column, 0, Math.max(count - inView, 0));
    ref.current?.scrollTo({ x: target * columnWidth, animated: false });
  }

  const reveal = useEffectEvent((column: number) => {
    if (column < first || column + 1 > first + inView) jumpTo(column - lead);
  });
  useEffect(() => reveal(picked), [picked]);

  return {
    first,
    jumpTo,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      // Nothing can be scrolled to before the content has its size.
      onContentSizeChange: () => jumpTo(first),
      onScroll: ({ nativeEvent }) =>
        setScrolledTo(Math.round(nativeEvent.contentOffset.x / columnWidth)),
    },
  };
}
