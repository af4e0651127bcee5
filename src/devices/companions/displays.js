/**
 * Hands each snapshot to the watch and the widgets. They get the cover's
 * bytes in base 64, and never its URL, which holds the media key.
 */
export function keepDisplayed({ displays, readImage }, snapshot) {
  displays.forEach((display, index) => {
    let wantedUrl = null;
    let cover = '';

    function show() {
      const { coverUrls, ...shown } = snapshot.get();
      display.show({ ...shown, cover });
    }

    async function fetchCover(url) {
      const image = await readImage(url).catch(() => null);
      if (url !== wantedUrl) {
        return;
      }
      if (image) {
        cover = image;
        show();
      } else {
        // So that the next change tries again.
        wantedUrl = null;
      }
    }

    snapshot.subscribe(({ coverUrls: { [index]: url = null } }) => {
      if (url !== wantedUrl) {
        [wantedUrl, cover] = [url, ''];
        if (url) {
          fetchCover(url);
        }
      }
      show();
    });
  });
}
