/*
 * The web navigator hides a covered screen with `display: none`. FlashList then measures each row
 * at zero height and mounts all of them. On a phone a covered screen keeps its layout, as here.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
