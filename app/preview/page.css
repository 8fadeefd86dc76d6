@font-face {
  font-family: Urbanist-Medium;
  src: url('../src/assets/fonts/Urbanist-Medium.ttf');
}
@font-face {
  font-family: Urbanist-SemiBold;
  src: url('../src/assets/fonts/Urbanist-SemiBold.ttf');
}
@font-face {
  font-family: Urbanist-Bold;
  src: url('../src/assets/fonts/Urbanist-Bold.ttf');
}
@font-face {
  font-family: Urbanist-ExtraBold;
  src: url('../src/assets/fonts/Urbanist-ExtraBold.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('../../node_modules/@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html {
  color-scheme: light dark;
  height: 100%;
  background: light-dark(#e5e7eb, #05090f);
}

/* Containment keeps sheets and dialogs, which are fixed, inside the phone's column. */
body {
  contain: strict;
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
}

#root {
  display: flex;
  height: 100%;
}

/* A field shows its focus on its own border. */
input:not([type='checkbox']),
textarea {
  outline: none;
}

/* A browser scrolls even hidden overflow to reach the focus, which would lift a rising sheet out of line. */
[aria-modal] [style*='overflow: hidden'] {
  overflow: clip !important;
}
