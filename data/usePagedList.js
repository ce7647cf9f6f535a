import {useCallback, useEffect, useRef, useState} from 'react';
import {useConnection} from './api/client';

/**
 * A list that the server pages. `fetchPage(cursor)` gives `{items, nextCursor}`.
 * The pages in view are fetched again when `version` changes or the connection
 * returns. `items` is null until the first page has come.
 */
export default function usePagedList(fetchPage, version) {
  const [list, setList] = useState({items: null, hasMore: false});
  const [failure, setFailure] = useState(null);
  const [pagesWanted, setPagesWanted] = useState(1);
  const [attempt, setAttempt] = useState(0);
  const fetched = useRef({edition: null, pages: []});

  const reload = useCallback(() => {
    setFailure(null);
    setAttempt((count) => count + 1);
  }, []);

  useEffect(
    () =>
      useConnection.subscribe(({reachable}, before) => {
        if (reachable && !before.reachable) reload();
      }),
    [reload],
  );

  useEffect(() => {
    const edition = `${version}/${attempt}`;
    const known = fetched.current;
    const pages = known.edition === edition ? [...known.pages] : [];
    const nextCursor = () => pages[pages.length - 1]?.nextCursor;
    let current = true;

    async function fill() {
      while (pages.length < pagesWanted && nextCursor() !== null) {
        pages.push(await fetchPage(nextCursor()));
        if (!current) return;
      }
      fetched.current = {edition, pages};
      setFailure(null);
      setList({
        items: pages.flatMap(({items}) => items),
        hasMore: nextCursor() !== null,
      });
    }

    fill().catch((error) => current && setFailure(error));
    return () => {
      current = false;
    };
  }, [fetchPage, version, attempt, pagesWanted]);

  const loadMore = useCallback(
    () => setPagesWanted(fetched.current.pages.length + 1),
    [],
  );

  return {...list, failure, reload, loadMore};
}
