/**
 * Frames share their tab's history, so going back on one phone would go back on
 * whichever moved last. This gives a framed phone a history of its own.
 */
export function separateHistory(): void {
  const { history, location } = window;
  const show = history.replaceState.bind(history);
  const present = () => ({
    state: history.state as unknown,
    url: location.href,
  });
  const entries = [present()];
  let index = 0;

  history.replaceState = (...entry) => {
    show(...entry);
    entries[index] = present();
  };
  history.pushState = (...entry) => {
    show(...entry);
    index += 1;
    entries.splice(index, Infinity, present());
  };
  history.go = (delta = 0) => {
    const entry = entries[index + delta];
    if (entry) {
      index += delta;
      show(entry.state, '', entry.url);
      setTimeout(() =>
        window.dispatchEvent(new PopStateEvent('popstate', entry)),
      );
    }
  };
}
