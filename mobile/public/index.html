<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#faf7f2" />
    <title>%WEB_TITLE%</title>
    <script src="/theme.js"></script>
    <style>
      html {
        background: #faf7f2;
      }
      @media (prefers-color-scheme: dark) {
        html {
          background: #15130f;
        }
      }
      html,
      body,
      #root {
        height: 100%;
        /* A swipe turns the calendar's page, and must not also be the browser's Back. */
        overscroll-behavior-x: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      :focus-visible {
        outline: 2px solid var(--accent);
        outline-offset: -2px;
      }
      /* A field shows its focus on the box around it. */
      input:focus-visible,
      textarea:focus-visible {
        outline: none;
      }
      label:has(input[type='checkbox']:focus-visible) {
        outline: 2px solid var(--accent);
        outline-offset: -4px;
      }
      /* Rows that are reused out of order each state their place. */
      div:has(> [data-ordered]) {
        reading-flow: source-order;
      }
      /* The whole of a date or time field opens the browser's picker. */
      input::-webkit-calendar-picker-indicator {
        position: absolute;
        inset: 0;
        width: auto;
        height: auto;
        opacity: 0;
        cursor: pointer;
      }
      /* It reads "Tomorrow", unless it is being typed into or was left half typed. */
      .dated:not(:focus-within) input:valid,
      .dated:is(:focus-within, :has(:invalid)) span {
        opacity: 0;
      }
    </style>
  </head>
  <body>
    <noscript>Porchlight needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
