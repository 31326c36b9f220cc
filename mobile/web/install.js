// Once the app has started, so that caching it for later doesn't slow the first screen.
addEventListener('load', () =>
  setTimeout(async () => {
    const registration = await navigator.serviceWorker?.register('/worker.js').catch(() => undefined);
    // An installed app can stay open for weeks, so it looks for a new release whenever it comes to the front.
    document.addEventListener(
      'visibilitychange',
      () => document.hidden || registration?.update().catch(() => undefined),
    );
  }, 500),
);
