import {keepScreenAwake} from '../../data/device/keepAwake';
import phone from '../../jest/phone';

test('the screen stays on only while asked', () => {
  keepScreenAwake(true);
  expect(phone.isScreenKeptAwake).toBe(true);
  keepScreenAwake(false);
  expect(phone.isScreenKeptAwake).toBe(false);
});
