/** The browser asks before the page is reloaded or left, until the function that this gives is called. */
export function askBeforeUnload() {
  const ask = (event: Event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
