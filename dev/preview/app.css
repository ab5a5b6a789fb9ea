@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-Black;
  src: url('../../assets/fonts/Inter-Black.ttf');
}

html,
body,
#root {
  background: #151718;
  color-scheme: dark;
  height: 100%;
  margin: 0;
  overflow: hidden;
}
#root {
  display: flex;
  user-select: none;
}
#splash {
  background: #151718 url('../../assets/icon/logo.png') center / 128px no-repeat;
  inset: 0;
  position: fixed;
  z-index: 1;
}

/* A phone has neither persistent scroll bars nor focus outlines on text fields. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its layout. In a browser the navigator sets `display: none`,
 * and FlashList then measures every row as 0 px high and renders the whole history.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
