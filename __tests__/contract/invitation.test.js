const {
  appLink,
  findCodes,
  inviteUrl,
  previewLink,
} = require('../../contract/invitation');

test.each([
  '042917',
  '042 917',
  '042-917',
  '042–917',
  ' 0 4 2 9 1 7 ',
  '０４２９１７',
  '042917\n',
  '042\u200b917',
  '0️⃣4️⃣2️⃣9️⃣1️⃣7️⃣',
  '2027 청년부 042917',
  '코드는 042 917입니다. 문의 010-1234-5678, 2027-03-01',
  '042917, again: 042 917',
  `202701 새벽 ${inviteUrl('https://read.example.org', '042917')}`,
  `/join/111111 초대 ${inviteUrl('http://192.168.100.200:8080', '042917')}`,
  appLink('042917'),
  previewLink('042917'),
])('%j holds the code', (typed) => {
  expect(findCodes(typed)).toEqual(['042917']);
});

test.each(['', '04291', '0429170', '/join/0429170', 'call 123-456-7890'])(
  '%j holds none',
  (typed) => {
    expect(findCodes(typed)).toEqual([]);
  },
);

test('two possible codes and no link give both', () => {
  expect(findCodes('202701 새벽 042917')).toEqual(['202701', '042917']);
});
