const TAP_TOLERANCE = 10;

/** On a phone a drag cancels the press. A mouse still clicks on an element that followed it. */
export function ignoreClicksAfterDrags(): void {
  let startX = 0;
  window.addEventListener('pointerdown', (event) => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - startX) > TAP_TOLERANCE)
        event.stopPropagation();
    },
    { capture: true },
  );
}
