export default {
  notStarted: 'radio-button-unchecked',
  reading: 'auto-stories',
  paused: 'pause-circle-outline',
  willSync: 'cloud-upload',
  finished: 'check-circle',
  missed: 'error-outline',
};
