const DRAG_THRESHOLD = 8;
const TEXT_INPUT_SELECTOR = 'input, textarea';

const canScrollHorizontally = element =>
  element.scrollWidth > element.clientWidth &&
  getComputedStyle(element).overflowX === 'auto';

/** Lets a mouse drag the table and the chips sideways. A drag does not end in a click. */
function enableMouseDragging() {
  let drag = null;

  document.addEventListener('pointerdown', event => {
    const isDraggable =
      event.pointerType === 'mouse' &&
      !event.target.matches(TEXT_INPUT_SELECTOR);
    const scroller =
      isDraggable &&
      event
        .composedPath()
        .find(node => node instanceof Element && canScrollHorizontally(node));
    drag = scroller
      ? {
          scroller,
          startX: event.clientX,
          startOffset: scroller.scrollLeft,
          isActive: false,
        }
      : null;
  });

  document.addEventListener('pointermove', event => {
    if (drag !== null && event.buttons === 1) {
      const distance = event.clientX - drag.startX;
      drag.isActive ||= Math.abs(distance) > DRAG_THRESHOLD;
      if (drag.isActive) {
        drag.scroller.scrollLeft = drag.startOffset - distance;
        getSelection().removeAllRanges();
      }
    }
  });

  document.addEventListener(
    'click',
    event => {
      if (drag?.isActive) {
        event.stopPropagation();
      }
      drag = null;
    },
    { capture: true },
  );
}

/** On a phone a tapped control does not keep the focus. Keyboard activation has a `detail` of 0 and keeps it. */
function releaseFocusAfterTaps() {
  document.addEventListener(
    'click',
    event => {
      if (
        event.detail > 0 &&
        !document.activeElement.matches(TEXT_INPUT_SELECTOR)
      ) {
        document.activeElement.blur();
      }
    },
    { capture: true },
  );
}

export function simulateTouchScreen() {
  enableMouseDragging();
  releaseFocusAfterTaps();
}
