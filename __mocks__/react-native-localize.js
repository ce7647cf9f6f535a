const phone = require('../jest/phone');

const locale = () => ({
  languageCode: phone.language,
  languageTag: phone.language,
  isRTL: false,
});

module.exports = {
  getLocales: () => [locale()],
  getTimeZone: () => phone.timeZone,
  findBestLanguageTag: (tags) =>
    tags.includes(phone.language) ? locale() : undefined,
};
