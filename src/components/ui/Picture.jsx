import { memo, useEffect, useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { ARTWORK_SIZES } from '../../../protocol/library.js';
import { useListener, useServices } from '../../hooks/useServices.js';

/** The addresses that have loaded before, and so come from the device's cache. */
const atHand = new Set();

/** Whether a picture may be drawn: at once, or when the platform's queue has loaded it. */
function useTurn(uri, onFailure) {
  const { pictureQueue } = useServices().platform;
  const [, setLoadedUri] = useState(null);
  const mustWait = !atHand.has(uri) && pictureQueue?.isNeededFor(uri);
  useEffect(() => {
    function onLoad() {
      atHand.add(uri);
      setLoadedUri(uri);
    }
    return mustWait
      ? pictureQueue.load(uri, { onLoad, onError: () => onFailure?.(uri) })
      : undefined;
  }, [pictureQueue, uri, mustWait, onFailure]);
  return !mustWait;
}

/** Fills its parent with the `uri` of one size of an `artworkUrl`. A size that is at hand shows until that has loaded, or if it fails. */
export const Picture = memo(({ artworkUrl, uri, onFailure }) => {
  const { api } = useListener();
  const standIn = useMemo(
    () =>
      !atHand.has(uri) &&
      ARTWORK_SIZES.map(sizePx => api.artworkUrl(artworkUrl, sizePx)).findLast(
        other => atHand.has(other),
      ),
    [api, artworkUrl, uri],
  );
  const fail = standIn ? undefined : onFailure;
  const hasTurn = useTurn(uri, fail);
  return (
    <>
      {standIn && (
        <Image source={{ uri: standIn }} style={StyleSheet.absoluteFill} />
      )}
      {hasTurn && (
        <Image
          source={{ uri }}
          onLoad={() => atHand.add(uri)}
          onError={() => fail?.(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  );
});
