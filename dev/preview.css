@font-face {
  font-family: 'Fraunces-SemiBold';
  src: url('@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('@expo-google-fonts/plus-jakarta-sans/500Medium/PlusJakartaSans_500Medium.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('@expo-google-fonts/plus-jakarta-sans/600SemiBold/PlusJakartaSans_600SemiBold.ttf');
}
@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('@expo-google-fonts/plus-jakarta-sans/700Bold/PlusJakartaSans_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #13100d;
  color-scheme: dark;
  user-select: none;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* A phone detaches an inactive tab but keeps its layout, which `display: none` would discard. */
:has(> [role='tablist']) > div > div > [aria-hidden='true'] {
  content-visibility: hidden;
}
