/* React Native swaps left and right text alignment in a right-to-left layout; a browser does not. */
html[dir='rtl'] .text-left {
  text-align: right;
}

html[dir='rtl'] .text-right {
  text-align: left;
}

/* On a phone, a text's start and end margins follow the layout, whatever the direction of its characters. */
html [dir='auto'] {
  direction: inherit;
  unicode-bidi: plaintext;
}

/* On a phone, text and inputs shrink in a row only when a class says so. */
:where([dir='auto'], input, textarea) {
  flex-shrink: 0;
  min-width: 0;
}

/* A phone draws no focus ring around a text input. */
input:focus,
textarea:focus {
  outline: none;
}

/* A phone's multiline input starts at one line and grows with its text. */
textarea {
  field-sizing: content;
}

/* A browser scrolls a clipped view to an input that takes the focus while its sheet slides in; a phone does not. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* On a phone, a list's content is a flex column, so its empty state can fill it. */
.legend-list-content-container {
  display: flex !important;
  flex-direction: column;
}

/* An iPhone's switch is larger than react-native-web's, encloses its white thumb, and mirrors in a right-to-left layout. */
div:has(> input[role='switch']) {
  zoom: 1.35;
  direction: ltr;
}

html[dir='rtl'] div:has(> input[role='switch']) {
  scale: -1 1;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
}

div:has(+ input[role='switch']) {
  background-color: white !important;
  scale: 0.85;
}
