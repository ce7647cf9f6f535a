import {create} from 'zustand';
import {codeInLink} from '../contract/invitation';
import {onLink} from './device/links';

/**
 * The invitation link that is waiting to be shown, as `{code, confirmed}`. It is
 * `confirmed` only when the user has tapped Join for it on Welcome.
 */
export const useInvitation = create(() => ({invitation: null}));

export const setInvitation = (invitation) =>
  useInvitation.setState({invitation});

export const listenForInvitations = () =>
  onLink((url) => {
    const code = codeInLink(url);
    if (code) setInvitation({code, confirmed: false});
  });
