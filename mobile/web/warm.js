// The browser is idle while it reads the app's code, so the slow first use of each of these is made now.
new Intl.DateTimeFormat().format();
for (const { href } of document.querySelectorAll('link[as=font]')) {
  new FontFace('warm', `url("${href}")`).load().catch(() => undefined);
}
