/* A desktop browser resolves env(safe-area-inset-*) to 0. These are the insets of a notched phone. */
body > div[style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

/* Phones draw no focus ring around a text field, and no permanent scroll bar. */
input,
textarea {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A switch is a track, a thumb and a checkbox. These rules give it the shape of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  & > div:nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  & > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin-top: 2px;
    margin-inline-start: 2px !important;
    background-color: white !important;
  }

  &:has(:checked) > div:nth-child(2) {
    margin-inline-start: -29px !important;
  }
}
