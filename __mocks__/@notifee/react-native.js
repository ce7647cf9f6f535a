const {Platform} = require('react-native');
const phone = require('../../jest/phone');

// The library's own constants and validators, so that a bad call fails here too.
const actual = (file) =>
  jest.requireActual(`@notifee/react-native/dist/${file}`);
const validate = (name, value) =>
  actual(`validators/validate${name}`).default(value);
const constants = {
  ...actual('types/Notification'),
  ...actual('types/NotificationAndroid'),
  ...actual('types/Trigger'),
};

const {AUTHORIZED, DENIED, NOT_DETERMINED} = constants.AuthorizationStatus;
const isAndroid = Platform.OS === 'android';

// Android reports "denied" before anyone has been asked.
const STATUS = {
  granted: AUTHORIZED,
  denied: DENIED,
  unasked: isAndroid ? DENIED : NOT_DETERMINED,
};

const center = () => phone.notifications;

// Android drops, without an error, a notification whose channel does not exist.
const canDisplay = ({android}) =>
  center().permission === 'granted' &&
  (!isAndroid || center().channels.has(android.channelId));

const asPress = (observer) => (notification) =>
  observer({type: constants.EventType.PRESS, detail: {notification}});

const notifee = {
  getNotificationSettings: async () => ({
    authorizationStatus: STATUS[center().permission],
  }),
  requestPermission() {
    if (center().permission === 'unasked') {
      center().timesAsked += 1;
      center().permission = center().answer;
    }
    return notifee.getNotificationSettings();
  },
  async createChannel(channel) {
    center().channels.set(channel.id, validate('AndroidChannel', channel));
  },
  isChannelBlocked: async (id) => isAndroid && center().blockedChannels.has(id),
  async displayNotification(notification) {
    const valid = validate('Notification', notification);
    if (canDisplay(valid)) center().displayed.push(valid);
  },
  async createTriggerNotification(notification, trigger) {
    center().scheduled.set(notification.id, {
      notification: validate('Notification', notification),
      trigger: validate('Trigger', trigger),
    });
  },
  getTriggerNotificationIds: async () => [...center().scheduled.keys()],
  async cancelNotification(id) {
    center().scheduled.delete(id);
    center().displayed = center().displayed.filter((shown) => shown.id !== id);
  },
  async cancelAllNotifications() {
    center().scheduled.clear();
    center().displayed = [];
  },
  async openNotificationSettings() {
    if (isAndroid) center().settingsOpened += 1;
  },
  getInitialNotification: async () =>
    phone.launchNotification && {notification: phone.launchNotification},
  onForegroundEvent: (observer) => phone.on('foregroundTap', asPress(observer)),
  onBackgroundEvent: (observer) =>
    phone.only('backgroundTap', asPress(observer)),
};

module.exports = {__esModule: true, default: notifee, ...constants};
