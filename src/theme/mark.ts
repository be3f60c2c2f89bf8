/** The app's mark is two of these passing each other. Both paths are centred on the origin. */
export const MARK = {
  /** A coin with one square corner, which makes it a speech bubble. */
  bubble: 'M-50 0A50 50 0 1 1 0 50H-42Q-50 50-50 42Z',
  arrow: 'M-21 0H21M5-16L21 0L5 16',
  back: 'translate(-27 -29)',
  front: 'translate(27 27) scale(-0.92 0.92)',
} as const;
