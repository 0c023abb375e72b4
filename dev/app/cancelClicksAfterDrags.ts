const MAX_CLICK_DISTANCE_PX = 10;

/** A phone cancels a press that becomes a swipe, but a browser ends a mouse drag with a click. */
export function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };

  function recordStart({ x, y }: MouseEvent): void {
    start = { x, y };
  }

  function cancelDraggedClick(event: MouseEvent): void {
    const isFromPointer = event.detail > 0;
    const distancePx = Math.hypot(event.x - start.x, event.y - start.y);
    if (isFromPointer && distancePx > MAX_CLICK_DISTANCE_PX) event.stopPropagation();
  }

  window.addEventListener('mousedown', recordStart, { capture: true });
  window.addEventListener('click', cancelDraggedClick, { capture: true });
}
