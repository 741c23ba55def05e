import { t } from '../../i18n/translate';

export function subtitleOf({ peer, memberIds }) {
  return peer ? peer.title : t('conversation.members', { count: memberIds.length });
}

export function canWriteIn({ peer }) {
  return peer?.active !== false;
}
