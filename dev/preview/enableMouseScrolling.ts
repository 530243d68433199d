const DRAG_START_DISTANCE = 8;

const findHorizontalScroller = (event: Event) =>
  event
    .composedPath()
    .filter(target => target instanceof HTMLElement)
    .find(
      element =>
        getComputedStyle(element).overflowX === 'auto' &&
        element.scrollWidth > element.clientWidth,
    );

const trackDrag = (scroller: HTMLElement, startX: number) => {
  const startScrollLeft = scroller.scrollLeft;
  const scrollToPointer = ({clientX}: MouseEvent) => {
    if (Math.abs(clientX - startX) > DRAG_START_DISTANCE) {
      // Until the release, the scroller does not snap and its children receive no click.
      scroller.classList.add('dragged');
      scroller.scrollLeft = startScrollLeft + startX - clientX;
    }
  };
  const endDrag = () => {
    document.removeEventListener('mousemove', scrollToPointer);
    scroller.classList.remove('dragged');
  };
  document.addEventListener('mousemove', scrollToPointer);
  document.addEventListener('mouseup', endDrag, {once: true});
};

/** Lets a mouse drag a horizontal list, as a finger does. */
export const enableMouseScrolling = () =>
  document.addEventListener(
    'mousedown',
    event => {
      const scroller = findHorizontalScroller(event);
      if (scroller) {
        trackDrag(scroller, event.clientX);
      }
    },
    {capture: true},
  );
