import { useRef, useState, type DOMAttributes, type PointerEvent } from 'react';
import type { Point } from './viewport';

/** `offset` is null between drags. A click is a drag that ends where it began. */
export function useDrag(onEnd: (offset: Point, event: PointerEvent) => void): {
  offset: Point | null;
  handlers: DOMAttributes<HTMLElement>;
} {
  const start = useRef<Point>({ x: 0, y: 0 });
  const [offset, setOffset] = useState<Point | null>(null);
  const getOffset = (event: PointerEvent): Point => ({
    x: event.clientX - start.current.x,
    y: event.clientY - start.current.y,
  });
  return {
    offset,
    handlers: {
      onPointerDown(event) {
        event.stopPropagation();
        event.currentTarget.setPointerCapture(event.pointerId);
        start.current = { x: event.clientX, y: event.clientY };
        setOffset({ x: 0, y: 0 });
      },
      onPointerMove: (event) => offset && setOffset(getOffset(event)),
      onPointerUp(event) {
        if (offset) onEnd(getOffset(event), event);
        setOffset(null);
      },
    },
  };
}
