import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListener } from '../../hooks/useServices.js';
import { uploadFiles } from '../../imports/importsApi.js';
import { useImportChange } from './useImports.js';

const NAME_MAX = 200;

/** Sends the files that are chosen, or dropped anywhere on the screen. `choose` is null where a device has no files to give. */
export function useUpload({ as }) {
  const { t } = useTranslation('imports');
  const { filePicker } = useListener().platform;
  const isFocused = useIsFocused();
  const [isHovering, onHover] = useState(false);
  const request = useRef(null);
  const { mutate, reset, isPending, error, variables } =
    useImportChange(uploadFiles);

  const onFiles = useCallback(
    files => {
      if (files.length > 0) {
        const name = t('fileNames', {
          name: files[0].name.slice(0, NAME_MAX),
          count: files.length - 1,
        });
        request.current = new AbortController();
        mutate({
          filePicker,
          files,
          query: { name, as },
          signal: request.current.signal,
        });
      }
    },
    [as, filePicker, mutate, t],
  );
  useEffect(
    () =>
      isFocused ? filePicker?.watchDrops({ onHover, onFiles }) : undefined,
    [filePicker, isFocused, onFiles],
  );

  return {
    choose: filePicker && (() => filePicker.choose(onFiles)),
    isHovering,
    isShown: isPending || Boolean(error),
    name: variables?.query.name,
    error,
    dismiss() {
      request.current?.abort();
      reset();
    },
  };
}
