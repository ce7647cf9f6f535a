import Share from 'react-native-share';

/** True once the share sheet has been shown, whatever the person did in it. */
export async function shareText(message) {
  await Share.open({message, failOnCancel: false});
  return true;
}
