/*
 * A phone keeps a covered screen laid out. In a browser, React Navigation takes its size away, and
 * each list on it then draws all its rows and loses its place.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
  visibility: hidden;
}
