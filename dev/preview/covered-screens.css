/*
 * A phone keeps a covered screen laid out and does not draw it. In a browser the navigator sets display: none, where a
 * list measures its rows as empty, mounts all of them and loses its scroll position.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  opacity: 0;
}
