import { useListener } from '../../hooks/useServices.js';

/** `downloads.add`, with advice ahead of the first download in a tab that may lose it. */
export function useAddDownload() {
  const { platform, sheets, downloads } = useListener();
  return async subject => {
    const onDownload = () => downloads.add(subject);
    return platform.files.needsHomeScreen && downloads.totals().total === 0
      ? sheets.open('homeScreen', { onDownload })
      : onDownload();
  };
}
