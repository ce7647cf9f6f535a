@font-face {
  font-family: Pretendard-Regular;
  src: url(/Pretendard-Regular.otf);
  font-display: swap;
}

@font-face {
  font-family: Pretendard-Bold;
  src: url(/Pretendard-Bold.otf);
  font-display: swap;
}

@font-face {
  font-family: NanumMyeongjo;
  src: url(/NanumMyeongjo.ttf);
  font-display: swap;
}

@font-face {
  font-family: MaterialIcons-Regular;
  src: url(/MaterialIcons.ttf);
  font-display: block;
}

html {
  height: 100%;
  overflow: hidden;
  background: #2c3a39;
}

/* The transform keeps popups and sheets, which are fixed, inside the column. */
html body {
  max-width: 430px;
  height: 100%;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
  background: #c8dad3;
  word-break: keep-all;
  overflow-wrap: break-word;
}

#root {
  display: flex;
  height: 100%;
}
