/** Call it before the page loads. The returned function resolves with React's commit count so far. */
export const trackReactCommits = async page => {
  await page.addInitScript(() => {
    window.reactCommitCount = 0;
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      renderers: new Map(),
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: () => window.reactCommitCount++,
      onCommitFiberUnmount: () => {},
    };
  });
  return () => page.evaluate(() => window.reactCommitCount);
};
