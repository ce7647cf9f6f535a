const {appLink, previewLink} = require('../../contract/invitation');

const WORDS = {
  en: {
    app: 'Group Bible Reading',
    invited: 'You are invited to read the Bible together',
    code: 'Invitation code',
    open: 'Open in the app',
    byHand: 'Or open the app, tap “Join with code” and enter these six digits.',
    noApp: 'No app yet?',
    install: 'Install the app',
    afterInstall: 'Then come back here and tap “Open in the app”.',
    askLeader: 'Ask the person who invited you how to get it.',
    preview: 'Continue in this browser',
    previewWarning:
      'If you join here, your place in the room stays in this browser. It does not move to the app.',
  },
  ko: {
    app: '함께 성경읽기',
    invited: '성경을 함께 읽는 방에 초대합니다',
    code: '초대 코드',
    open: '앱에서 열기',
    byHand: '또는 앱에서 “코드로 참여”를 누르고 이 여섯 자리를 입력하세요.',
    noApp: '아직 앱이 없으신가요?',
    install: '앱 설치하기',
    afterInstall: '설치한 뒤 이 화면으로 돌아와 “앱에서 열기”를 누르세요.',
    askLeader: '초대한 분께 설치 방법을 물어보세요.',
    preview: '이 브라우저에서 계속하기',
    previewWarning:
      '여기서 참여하면 내 자리와 기록이 이 브라우저에만 남고, 앱으로 옮겨지지 않습니다.',
  },
};

const STYLE = `
  @font-face {font-family: Pretendard; src: url(/Pretendard-Regular.otf); font-display: swap}
  @font-face {font-family: Pretendard; src: url(/Pretendard-Bold.otf); font-display: swap; font-weight: 700}
  * {box-sizing: border-box; margin: 0}
  body {background: #c8dad3; color: #22303c; word-break: keep-all;
    font: 1.0625rem/1.45 Pretendard, system-ui, sans-serif}
  header {background: #93b5b3; font-size: 1.25rem; font-weight: 700}
  header p, main {max-width: 430px; margin: 0 auto}
  header p {padding: 20px}
  main {display: grid; gap: 10px; padding: 10px}
  section {display: grid; gap: 10px; padding: 20px; border-radius: 10px;
    background: #f2f6f5; box-shadow: 3px 3px 4px #0f7a7233; text-align: center}
  section.aside {gap: 0; padding: 0 20px 20px; background: none; box-shadow: none}
  h1 {font-size: 1.375rem; line-height: 1.3; margin-bottom: 10px}
  h2 {font-size: 1.0625rem}
  #code {font-size: min(3rem, 14vw); font-weight: 700; letter-spacing: .08em;
    line-height: 1.1; margin-bottom: 10px; user-select: all; -webkit-user-select: all}
  #code span + span {margin-left: .3em}
  small {font-size: .9375rem}
  a {display: grid; place-items: center; min-height: 52px; padding: 10px;
    border-radius: 10px; color: inherit; font-weight: 700}
  a:active {opacity: .7}
  #open-app, #install {border: 2px solid #0f7a72; text-decoration: none}
  #open-app {background: #0f7a72; color: #fff; font-size: 1.1875rem}
  #install {color: #0f7a72}`;

const escapeHtml = (text) =>
  text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

/** Browsers list their languages best first. */
const chooseLanguage = (accepted = '') =>
  accepted.toLowerCase().match(/(?:^|,)\s*(en|ko)\b/)?.[1] ?? 'en';

/** Never looks the code up, so that it tells a guesser nothing. */
function renderInvitation({code, acceptLanguage, installUrl}) {
  const language = chooseLanguage(acceptLanguage);
  const words = WORDS[language];
  const install = installUrl
    ? `<a id="install" href="${escapeHtml(installUrl)}">${words.install}</a>
      <small>${words.afterInstall}</small>`
    : `<small>${words.askLeader}</small>`;
  return `<!doctype html>
<html lang="${language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex">
  <meta name="theme-color" content="#93b5b3">
  <meta property="og:title" content="${words.app}">
  <meta property="og:description" content="${words.invited}">
  <link rel="icon" href="data:,">
  <title>${words.app}</title>
  <style>${STYLE}</style>
</head>
<body>
  <header><p>${words.app}</p></header>
  <main>
    <section>
      <h1>${words.invited}</h1>
      <p>${words.code}</p>
      <p id="code"><span>${code.slice(0, 3)}</span><span>${code.slice(3)}</span></p>
      <a id="open-app" href="${appLink(code)}">${words.open}</a>
      <small>${words.byHand}</small>
    </section>
    <section>
      <h2>${words.noApp}</h2>
      ${install}
    </section>
    <section class="aside">
      <a id="open-preview" href="${previewLink(code)}">${words.preview}</a>
      <small>${words.previewWarning}</small>
    </section>
  </main>
</body>
</html>
`;
}

module.exports = {renderInvitation};
