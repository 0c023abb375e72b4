@media (min-width: 800px) {
  /* The app measures its frame on the root element. */
  html {
    width: 390px;
    margin: 0 auto;
    background: #ece8f7;
  }

  /* The transform makes the body the containing block of fixed-position modals. */
  body {
    transform: translateZ(0);
    box-shadow: 0 0 48px rgb(15 23 42 / 16%);
  }
}
