import { useEffect, useState } from 'react';
import { LoadingRows } from './Loading.jsx';
import { Page } from './Page.jsx';

const LOADING_PAGE = (
  <Page>
    <LoadingRows />
  </Page>
);
export const LOADING_TAB = (
  <Page tab>
    <LoadingRows />
  </Page>
);

const loaders = [];

/**
 * A part whose code the browser fetches after the first screen is up. Not
 * React.lazy, which holds a part back for 300 ms however soon its code arrives.
 */
export function lazyLoad(
  load,
  { exportName = 'default', fallback = LOADING_PAGE } = {},
) {
  let loaded = {};
  async function fetchCode() {
    loaded = { Part: (await load())[exportName] };
    return loaded;
  }
  loaders.push(fetchCode);

  return function LazyPart(props) {
    const [{ Part, failure }, setOutcome] = useState(loaded);
    useEffect(() => {
      if (!Part) {
        fetchCode().then(setOutcome, error => setOutcome({ failure: error }));
      }
    }, [Part]);
    if (failure) {
      throw failure;
    }
    return Part ? <Part {...props} /> : fallback;
  };
}

/** Fetches them all, so that an open tab has every screen when the server goes away. */
export const preloadAll = () =>
  Promise.allSettled(loaders.map(fetchCode => fetchCode()));
