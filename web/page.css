html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #e9dfd1;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

/* The app replaces this, so it shows only where the script is slow or cannot run. */
#not-started {
  max-width: 26em;
  margin: auto;
  padding: 24px;
  color: #1a1612;
  font: 18px/1.5 sans-serif;
  text-align: center;
  animation: stay-hidden 10s;
}

@keyframes stay-hidden {
  from,
  to {
    visibility: hidden;
  }
}

* {
  scrollbar-width: thin;
  scrollbar-color: #8a766566 transparent;
}

/* A long press on a link opens the app's own actions. */
a {
  -webkit-touch-callout: none;
}

/* What rows look like under the pointer, on their way to a playlist or the queue. */
.dragged {
  position: fixed;
  bottom: 100%;
  max-width: 280px;
  padding: 7px 14px;
  overflow: hidden;
  border-radius: 12px;
  background: #2a221c;
  color: #f0e8dc;
  font:
    500 14px/20px HankenGrotesk-Medium,
    sans-serif;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Each control sets the ring's colour from the theme. */
:focus-visible {
  outline-style: solid;
  outline-width: 2px;
  outline-offset: 1px;
}

/* On a TV the ring is the only pointer, and is read from across the room. */
[data-ten-foot] :focus {
  outline-style: solid;
  outline-width: 2.5px;
  outline-offset: 3px;
  scroll-margin: 12px;
}

/* The browser's own colour is lost on the dark ground, where an element names none. */
:where([data-ten-foot] :focus) {
  outline-color: white;
}

/* What a key focuses is scrolled clear of the floating bars. */
main * {
  scroll-padding-block: min(140px, 25%);
}

/* A table shows its focus on a row. */
main:focus,
[role='grid']:focus,
[aria-modal]:focus {
  outline: none;
}

/* A browser would scroll the frame of a rising sheet to its focused control, and leave the sheet too high. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}

input:focus-visible {
  outline-offset: -1px;
}

/* A covered screen keeps its size, or its long lists would mount hundreds of rows and lose their place. */
:is(
  [aria-hidden='true'],
  :has(> [aria-hidden='true'])
)[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #1a1612;
  }

  #not-started {
    color: #e9dfd1;
  }
}

@media (prefers-reduced-motion: reduce) {
  * {
    transition: none !important;
  }
}
