@media (min-width: 800px) {
  html {
    background: #ece8f7;
  }

  /* The transform makes the body the containing block of fixed-position modals. */
  body {
    width: 390px;
    margin: 0 auto !important;
    transform: translateZ(0);
    box-shadow: 0 0 48px rgb(15 23 42 / 16%);
  }
}
