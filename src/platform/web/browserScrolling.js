function scrollerOf({ parentElement: parent }) {
  return getComputedStyle(parent).overflowY === 'auto'
    ? parent
    : scrollerOf(parent);
}

/** Follows a tall element in whatever scrolls it. All places are measured from the element's top. */
export function viewportOf(element) {
  const scroller = scrollerOf(element);
  const read = () => ({
    top:
      scroller.getBoundingClientRect().top -
      element.getBoundingClientRect().top,
    height: scroller.clientHeight,
  });
  return {
    read,
    scrollBy(distance) {
      scroller.scrollTop += distance;
    },
    /** Calls `onChange` with the `{ top, height }` in view, also when what lies above grows. */
    watch(onChange) {
      const report = () => onChange(read());
      const sizes = new ResizeObserver(report);
      [scroller, ...scroller.children].forEach(part => sizes.observe(part));
      scroller.addEventListener('scroll', report, { passive: true });
      return () => {
        sizes.disconnect();
        scroller.removeEventListener('scroll', report);
      };
    },
  };
}
