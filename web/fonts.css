/* One family for each weight, named as on phones. Letters beyond Latin-1 load only when shown. */

@font-face {
  font-family: HankenGrotesk-Regular;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-400-normal.woff2');
}
@font-face {
  font-family: HankenGrotesk-Regular;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: HankenGrotesk-Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-500-normal.woff2');
}
@font-face {
  font-family: HankenGrotesk-Medium;
  font-weight: 500;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-ext-500-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: HankenGrotesk-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-600-normal.woff2');
}
@font-face {
  font-family: HankenGrotesk-SemiBold;
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-ext-600-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: HankenGrotesk-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-700-normal.woff2');
}
@font-face {
  font-family: HankenGrotesk-Bold;
  font-weight: 700;
  font-display: swap;
  src: url('@fontsource/hanken-grotesk/files/hanken-grotesk-latin-ext-700-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}

@font-face {
  font-family: Fraunces-Regular;
  font-display: swap;
  src: url('@fontsource/fraunces/files/fraunces-latin-400-normal.woff2');
}
@font-face {
  font-family: Fraunces-Regular;
  font-display: swap;
  src: url('@fontsource/fraunces/files/fraunces-latin-ext-400-normal.woff2');
  unicode-range: U+0100-02FF, U+1E00-1EFF;
}
