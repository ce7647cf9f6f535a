import {startWorld} from '../../jest/app/world';
import phone from '../../jest/phone';
import format1 from './storedFormat1.json';

// The fixture is what a phone held. Never edit it: migrate from it.
test('what format 1 stored opens whole, offline', async () => {
  const world = await startWorld();
  await world.installFor({token: 'stored-token'});
  for (const [key, value] of Object.entries(format1)) {
    phone.storage.set(key, JSON.stringify(value));
  }

  const app = await world.launch({offline: true});
  expect(await app.see('home')).toHaveStyle({backgroundColor: '#0d1730'});
  expect(await app.see('home.room.status')).toHaveTextContent('Will sync');
  await app.tap('home.room', 'room.meditations');
  expect(await app.see('meditations.compose.body')).toHaveDisplayValue(
    '아직 올리지 않은 묵상',
  );
  await app.tap('meditations.back', 'room.read');
  expect(await app.see('reader.verse.133.1')).toHaveAccessibleName(
    /highlighted$/,
  );
  expect(await app.seeText('Words of Psalms 133:1')).toHaveStyle({
    fontSize: 24,
  });
});
