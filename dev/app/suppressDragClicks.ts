const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press when a drag starts, but a browser ends a mouse drag with a click. */
export function suppressDragClicks(): void {
  let pressPoint = { x: 0, y: 0 };

  function recordPressPoint({ x, y }: MouseEvent): void {
    pressPoint = { x, y };
  }

  function stopDragClick(event: MouseEvent): void {
    const isPointerClick = event.detail > 0;
    const distance = Math.hypot(event.x - pressPoint.x, event.y - pressPoint.y);
    if (isPointerClick && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  }

  window.addEventListener('pointerdown', recordPressPoint, { capture: true });
  window.addEventListener('click', stopDragClick, { capture: true });
}
