import { useCallback, useState } from 'react';

/** Returns a view's `{ width, height }`, zero at first, and the `onLayout` that measures it. */
export function useSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }) => {
    setWidth(layout.width);
    setHeight(layout.height);
  }, []);
  return [{ width, height }, onLayout];
}
