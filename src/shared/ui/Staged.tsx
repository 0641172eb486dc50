import { Children, useEffect, useState, type ReactNode } from 'react';

/** Shows its first child at once and one more after each frame, so that a long screen answers the tap first. */
export function Staged({ children }: { children: ReactNode }): ReactNode {
  const parts = Children.toArray(children);
  const [shown, setShown] = useState(1);
  const waiting = shown < parts.length;

  useEffect(() => {
    if (!waiting) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(shown + 1))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [shown, waiting]);

  return parts.slice(0, shown);
}
