/** Clears the link from the address bar, so that a reload does not repeat it. */
export function onLink(handler) {
  handler(location.href);
  history.replaceState(null, '', location.pathname);
  return () => {};
}
