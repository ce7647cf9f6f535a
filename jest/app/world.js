// The real server in memory, and the app on the pretend phone talking to it.

const {setTimeout: sleep} = require('node:timers/promises');
const {startServer} = require('../../server/startServer');
const phone = require('../phone');
const {Person} = require('../server/client');
const {openNetwork} = require('./network');

// A real server answers when it will, not inside `act`.
globalThis.IS_REACT_ACT_ENVIRONMENT = false;

// The stack navigator's own deprecation warning, once per launch.
const {warn} = console;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('InteractionManager')) warn(...args);
};

const realNow = Date.now;
const cleanUps = [];

afterEach(async () => {
  while (cleanUps.length > 0) await cleanUps.pop()();
  Date.now = realNow;
});

/** Missions of one chapter, and a running clock that server and phone share. */
async function startWorld() {
  let skew = 0;
  const now = () => realNow() + skew;
  Date.now = now;
  const server = await startServer({
    env: {PORT: '0'},
    inMemory: true,
    logStream: null,
    now,
    drawLength: () => 1,
  });
  cleanUps.push(server.close);

  const world = {
    ...server,
    delivered: [],
    advance: (ms) => (skew += ms),
    person: (nickname) => Person.signUp(server, nickname),

    /** Loads the app's code afresh, with a network of its own. */
    async newProcess({offline} = {}) {
      jest.resetModules();
      world.network = await openNetwork(server.url, world.delivered);
      cleanUps.push(world.network.close);
      if (offline) world.network.cut();
      phone.useServer(world.network.url);
    },

    /** Gives the phone a person's token, as a reinstall finds it. */
    async installFor(person) {
      await world.newProcess();
      await require('../../data/device/token').saveToken(person.token);
    },

    /** Starts the whole app, as its launcher icon does. */
    async launch(options) {
      await world.newProcess(options);
      const {createElement} = require('react');
      const library = require('@testing-library/react-native/pure');
      expect.extend(require('@testing-library/react-native/matchers'));
      library.configure({asyncUtilTimeout: 10000});
      require('../../index');
      const {unmount} = library.render(
        createElement(require('../../App').default),
      );
      world.stopApp = unmount;
      cleanUps.push(() => world.kill());
      return driver(library);
    },

    /** Ends the app so that nothing it does on the way out is kept. */
    async kill() {
      const disk = new Map(phone.storage);
      world.network.close();
      world.stopApp?.();
      world.stopApp = null;
      await sleep(50);
      phone.storage = disk;
      phone.killApp();
    },
  };
  return world;
}

function driver({screen, act, fireEvent, waitFor}) {
  const app = {
    screen,
    act,
    fireEvent,
    waitFor,
    see: (testId) => screen.findByTestId(testId),
    seeText: (text) => screen.findByText(text),
    async tap(...testIds) {
      for (const testId of testIds) {
        await waitFor(() => {
          if (screen.getByTestId(testId).props.accessibilityState?.disabled) {
            throw new Error(`${testId} is disabled`);
          }
        });
        await act(async () => fireEvent.press(screen.getByTestId(testId)));
      }
    },
    type: async (testId, text) =>
      fireEvent.changeText(await app.see(testId), text),
    setAppState: (state) => act(() => phone.setAppState(state)),
  };
  return app;
}

/** Dawn's phone, looking at Home, in a room of short psalms that Lark hosts. */
async function startInRoom({firstPsalm = 133} = {}) {
  const world = await startWorld();
  const [dawn, lark] = [await world.person('Dawn'), await world.person('Lark')];
  const room = await lark.createRoom({
    rangeStart: {book: 19, chapter: firstPsalm},
    rangeEnd: {book: 19, chapter: 140},
  });
  await dawn.join(room);
  await world.installFor(dawn);
  const app = await world.launch();
  await app.see('home.room');
  // The app syncs as it starts and as its socket opens, each time ending here.
  const syncsEnded = () =>
    world.delivered.filter(({path}) => path.startsWith('/me/stats')).length;
  await app.waitFor(() => expect(syncsEnded()).toBeGreaterThanOrEqual(2));
  return {world, app, dawn, lark, room, mission: room.currentMission};
}

module.exports = {startWorld, startInRoom};
