const TYPE = 'application/x-woodnote';

function listen(element, handlers) {
  const pairs = Object.entries(handlers);
  pairs.forEach(pair => element.addEventListener(...pair));
  return () => pairs.forEach(pair => element.removeEventListener(...pair));
}

/** The browser takes a picture of the label, which must be in the page until then. */
function showUnderPointer(dataTransfer, label) {
  const chip = document.body.appendChild(document.createElement('div'));
  chip.className = 'dragged';
  chip.textContent = label;
  dataTransfer.setDragImage(chip, -12, 0);
  requestAnimationFrame(() => chip.remove());
}

/** Drag and drop within the page. Both functions return one that undoes them. */
export function createDragging() {
  let carried;
  return {
    /** `begin()` gives the `load` to carry, and its `label`. */
    offer(element, begin) {
      element.draggable = true;
      return listen(element, {
        dragstart({ dataTransfer }) {
          const { load, label } = begin();
          carried = load;
          dataTransfer.setData(TYPE, label);
          dataTransfer.effectAllowed = 'copyLink';
          showUnderPointer(dataTransfer, label);
        },
      });
    },

    accept(element, { onOver, onDrop }) {
      // Targets can lie inside each other, and the innermost takes the drop.
      const takes = event =>
        event.dataTransfer.types.includes(TYPE) && !event.defaultPrevented;
      function hover(event) {
        onOver(takes(event));
        if (takes(event)) {
          event.preventDefault();
          event.dataTransfer.dropEffect = 'copy';
        }
      }
      return listen(element, {
        dragenter: hover,
        dragover: hover,
        dragleave: ({ relatedTarget }) =>
          element.contains(relatedTarget) || onOver(false),
        drop(event) {
          onOver(false);
          if (takes(event)) {
            event.preventDefault();
            onDrop(carried);
          }
        },
      });
    },
  };
}
