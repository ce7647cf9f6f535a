import {useId, useLayoutEffect} from 'react';
import {create} from 'zustand';

const useLine = create(() => ({ids: []}));

/**
 * Whether the caller may show its modal now. iOS presents one at a time and
 * silently drops a second, so a later one waits for the earlier to close.
 */
export default function useModalTurn() {
  const id = useId();
  useLayoutEffect(() => {
    useLine.setState(({ids}) => ({ids: [...ids, id]}));
    return () =>
      useLine.setState(({ids}) => ({ids: ids.filter((it) => it !== id)}));
  }, [id]);
  return useLine(({ids}) => ids[0] === id);
}
