import {shareText} from '../../data/device/share';
import phone from '../../jest/phone';

test.each([
  ['shares', false],
  ['dismisses the sheet', true],
])('the sheet counts as shown when the person %s', async (_, dismisses) => {
  phone.dismissesShareSheet = dismisses;
  expect(await shareText('Join with 042917')).toBe(true);
  expect(phone.shared).toEqual(['Join with 042917']);
});
