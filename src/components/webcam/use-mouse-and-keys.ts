import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { Move } from './zoom';

interface Handlers {
  onWheel: (zoomFactor: number) => void;
  onMove: (move: Move) => void;
}

const KEY_MOVES: Partial<Record<string, Move>> = {
  '+': 'zoomIn',
  '=': 'zoomIn',
  '-': 'zoomOut',
  ArrowLeft: 'left',
  ArrowRight: 'right',
  ArrowUp: 'up',
  ArrowDown: 'down',
};

const WHEEL_TO_DOUBLE = 300;

/** In a browser, the wheel and the keys work the picture wherever the focus is. */
export function useMouseAndKeys({ onWheel, onMove }: Handlers): void {
  const isFocused = useIsFocused();
  const turn = useEffectEvent(onWheel);
  const move = useEffectEvent(onMove);

  useEffect(() => {
    if (Platform.OS !== 'web' || !isFocused) return;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };
    document.addEventListener(
      'wheel',
      (event) => {
        event.preventDefault();
        turn(2 ** (-event.deltaY / WHEEL_TO_DOUBLE));
      },
      options,
    );
    document.addEventListener(
      'keydown',
      ({ key, altKey, ctrlKey, metaKey }) => {
        const name = KEY_MOVES[key];
        if (name && !altKey && !ctrlKey && !metaKey) move(name);
      },
      options,
    );
    return () => listening.abort();
  }, [isFocused]);
}
