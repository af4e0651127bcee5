import { useListener } from '../../hooks/useServices.js';

/** Calls `onDownload`, with advice ahead of the first download in a tab that may lose it. */
export function useDownloadAdvice() {
  const { platform, sheets, downloads } = useListener();
  return async onDownload =>
    platform.files.needsHomeScreen && downloads.totals().total === 0
      ? sheets.open('homeScreen', { onDownload })
      : onDownload();
}

export function useAddDownload() {
  const { downloads } = useListener();
  const afterAdvice = useDownloadAdvice();
  return subject => afterAdvice(() => downloads.add(subject));
}
