/**
 * A touch browser follows a tap with an emulated `mousedown`, which would blur the field that the
 * tempo dial's tap gesture has just focused. Gesture Handler marks its views with `touch-action`.
 */
export function keepFocusOnGestureTap(): void {
  window.addEventListener('mousedown', (event) => {
    const { target } = event;
    if (target instanceof HTMLElement && target.style.touchAction === 'none')
      event.preventDefault();
  });
}
