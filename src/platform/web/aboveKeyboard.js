/** iOS lays its keyboard over the page, and pans to the field. This fits the page into what stays in view. */
export function keepPageAboveKeyboard() {
  const view = window.visualViewport;
  function fit() {
    // Pinching shrinks the view too, and must leave the page as it is.
    const isCovered =
      view.scale < 1.01 &&
      view.height < document.documentElement.clientHeight - 1;
    Object.assign(document.body.style, {
      height: isCovered ? `${view.height}px` : '',
      // Unlike a margin, this carries along what is fixed, such as a sheet.
      transform: isCovered ? `translateY(${view.pageTop}px)` : '',
    });
  }
  view.addEventListener('scroll', fit);
  view.addEventListener('resize', () => {
    fit();
    document.querySelector('input:focus')?.scrollIntoView({ block: 'nearest' });
  });
}
