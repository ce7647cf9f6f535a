import uuid from 'react-native-uuid';
import {withoutKey} from '../logic/records';
import {verseKey} from '../logic/verses';
import api from './api/calls';
import {createStoredState} from './storedState';

/** Unsent text: a new meditation by its mission's id, an edit by its own. */
const useDrafts = createStoredState('drafts', {byId: {}});

export const draftOf = (id) => useDrafts.getState().byId[id];

export const useDraftQuote = (id) => useDrafts(({byId}) => byId[id]?.quote);

export const changeDraft = (id, change) =>
  useDrafts.update(({byId}) => ({
    byId: {...byId, [id]: {clientId: uuid.v4(), ...byId[id], ...change}},
  }));

export const discardDraft = (id) =>
  useDrafts.update(({byId}) => ({byId: withoutKey(byId, id)}));

export function quoteInDraft(missionId, {book, chapter, verse, text}) {
  changeDraft(missionId, {
    quote: {verseRef: {book, chapter, verse}, quoteText: text},
  });
}

const contentOf = ({body, verseRef}) =>
  `${verseRef ? verseKey(verseRef) : ''} ${body}`;

// Already gone is as good as deleted, as on a retry after a lost answer.
export const deleteMeditation = (id) =>
  api.deleteMeditation(id).catch((failure) => {
    if (failure.code !== 'NOT_FOUND') throw failure;
  });

export async function postDraft(missionId, body) {
  const {clientId, quote} = draftOf(missionId);
  const content = {body, ...quote};
  const {meditation} = await api.postMeditation(missionId, {
    clientId,
    ...content,
  });
  if (contentOf(meditation) === contentOf(content)) {
    return discardDraft(missionId);
  }
  // An earlier try arrived unanswered, and the draft has changed since.
  await deleteMeditation(meditation.id);
  changeDraft(missionId, {clientId: uuid.v4()});
  return postDraft(missionId, body);
}

export async function saveEdit(id, body) {
  await api.editMeditation(id, {body});
  discardDraft(id);
}
