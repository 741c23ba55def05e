import {
  deleteMember,
  patchConversation,
  patchPreferences,
  postConversation,
  postMembers,
} from '../../api/chat';
import { myId, refreshConversations, useConversations } from './conversations';

// Fetched again instead of taken from the reply, which later events may have overtaken.
async function thenShow(id, request) {
  await request;
  await refreshConversations(id);
}

function findConversation(isIt) {
  return [...useConversations.getState().byId.values()].find(isIt);
}

export function findDirectChat(personId) {
  return findConversation(({ peer }) => peer?.id === personId);
}

/** The group of this name that holds exactly the caller and these people. */
export function findGroup({ name, memberIds }) {
  const everyone = [...new Set([myId(), ...memberIds])].sort().join();
  return findConversation((chat) => chat.name === name && chat.memberIds.join() === everyone);
}

/** Resolves to the conversation's id. */
export async function startConversation(body, options) {
  const { id } = await postConversation(body, options);
  await refreshConversations(id);
  return id;
}

export function setPreferences(id, changes) {
  return thenShow(id, patchPreferences(id, changes));
}

export function changeGroup(id, changes, options) {
  return thenShow(id, patchConversation(id, changes, options));
}

export function addMembers(id, memberIds, options) {
  return thenShow(id, postMembers(id, memberIds, options));
}

export function removeMember(id, employeeId, options) {
  return thenShow(id, deleteMember(id, employeeId, options));
}
