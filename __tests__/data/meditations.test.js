import {startWorld} from '../../jest/app/world';

/** A first meditation has reached the server, but the app never heard so. */
async function afterLostAnswer() {
  const world = await startWorld();
  const dawn = await world.person('Dawn');
  const {id} = (await dawn.createRoom()).currentMission;
  await world.installFor(dawn);
  await require('../../data/account/session').openSession();
  const {changeDraft, postDraft} = require('../../data/meditations');
  function post(body) {
    changeDraft(id, {body});
    return postDraft(id, body);
  }

  world.network.fault = 'answerLost';
  await expect(post('First')).rejects.toMatchObject({code: 'OFFLINE'});
  world.network.fault = null;
  const list = async () =>
    (await dawn.must(`GET /missions/${id}/meditations`)).meditations;
  const bodies = async () => (await list()).map(({body}) => body);
  return {dawn, post, list, bodies};
}

test('a retry makes no duplicate', async () => {
  const {post, bodies} = await afterLostAnswer();
  await post('First');
  expect(await bodies()).toEqual(['First']);
});

test('different words are a second meditation, and the first stays', async () => {
  const {post, bodies} = await afterLostAnswer();
  await post('Second');
  expect(await bodies()).toEqual(['Second', 'First']);
});

test('the draft can be posted after the first has been deleted', async () => {
  const {dawn, post, list, bodies} = await afterLostAnswer();
  await dawn.must(`DELETE /meditations/${(await list())[0].id}`);
  await post('First');
  expect(await bodies()).toEqual(['First']);
});
