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

.date-time-input {
  box-sizing: border-box;
  height: 52px;
  min-width: 0;
  padding: 0 16px;
  border: 1px solid rgb(128 128 128 / 30%);
  border-radius: 14px;
  background: transparent;
  font:
    17px system-ui,
    sans-serif;
}
