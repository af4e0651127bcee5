const COVER_PX = 384;

export function createWidgetDisplay({ widgets }) {
  let shown = null;
  return {
    coverPx: COVER_PX,
    // Widgets show no volume, and each redraw costs battery.
    show({ volume, ...snapshot }) {
      const json = JSON.stringify(snapshot);
      if (json !== shown) {
        shown = json;
        widgets.show(json);
      }
    },
  };
}
