/**
 * Returns a description of each overflow, clipped label, overlap, unlabelled control and small
 * target on the frontmost screen. It runs in the page, so it refers to nothing outside itself.
 */
export function findLayoutFaults(): string[] {
  const TOLERANCE = 1;
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=switch], [role=checkbox], [role=tab]';

  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[aria-hidden=true]');
  const getName = (element) => element.ariaLabel ?? element.textContent;
  const getBox = (element) => element.getBoundingClientRect();
  const root = [...document.querySelectorAll('[role=dialog]')].findLast(isShown) ?? document.body;
  const findShown = (selector) => [...root.querySelectorAll(selector)].filter(isShown);

  /** Returns the part of the element that its scrolling ancestors leave in view. */
  function getClippedBox(element) {
    const { left, right } = getBox(element);
    let { top, bottom } = getBox(element);
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      if (getComputedStyle(parent).overflowY === 'visible') continue;
      top = Math.max(top, getBox(parent).top);
      bottom = Math.min(bottom, getBox(parent).bottom);
    }
    return { left, right, top, bottom };
  }

  function isOverflowing(element) {
    const { left, right } = getBox(element);
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(parent);
      const isContainer = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
      const box = getBox(parent);
      if (isContainer && (left < box.left - TOLERANCE || right > box.right + TOLERANCE))
        return true;
    }
    return false;
  }

  function isOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  function isTooSmall(control) {
    const { width, height } = getBox(control);
    // Up to 8 beats share the indicator row. The Meter sheet has a full-size target for each.
    const isIndicatorBeat =
      root === document.body && control.querySelector('[data-testid^=primary-beat]');
    return (
      height < MIN_TARGET_SIZE - TOLERANCE ||
      (width < MIN_TARGET_SIZE - TOLERANCE && !isIndicatorBeat)
    );
  }

  const controls = findShown(CONTROL_SELECTOR);
  const labels = findShown('[dir=auto]:not(input, textarea), input[inputmode=numeric]');
  const boxes = controls.map(getClippedBox);
  const describeAll = (fault, elements) =>
    elements.map((element) => `${fault}: ${getName(element)}`);

  return [
    ...describeAll('overflow', [...controls, ...labels].filter(isOverflowing)),
    ...describeAll(
      'clipped',
      labels.filter((label) => label.scrollWidth > label.clientWidth + TOLERANCE),
    ),
    ...describeAll(
      'no label',
      controls.filter((control) => !getName(control)),
    ),
    ...describeAll('small target', controls.filter(isTooSmall)),
    ...describeAll(
      'overlap',
      controls.filter((_, index) =>
        boxes.some((box, otherIndex) => otherIndex !== index && isOverlapping(box, boxes[index])),
      ),
    ),
  ];
}
