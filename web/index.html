<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <title>Group Bible Reading</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="preload" href="/Pretendard-Regular.otf" as="font" crossorigin />
    <link rel="preload" href="/Pretendard-Bold.otf" as="font" crossorigin />
    <link rel="preload" href="/MaterialIcons.ttf" as="font" crossorigin />
    <link rel="preload" href="/NanumMyeongjo.ttf" as="font" crossorigin />
    <link rel="stylesheet" href="/preview.css" />
    <script src="/app.js" defer></script>
  </head>
  <body>
    <div id="root"></div>
    <noscript
      >This app needs JavaScript.
      <span lang="ko">자바스크립트를 켜 주세요.</span></noscript
    >
  </body>
</html>
