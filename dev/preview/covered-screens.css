/*
 * A phone keeps a covered screen laid out. In a browser the navigator sets display: none, where a list measures its rows
 * as empty, mounts all of them and loses its scroll position.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
