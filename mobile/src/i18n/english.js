import common from './en/common.json';
import audit from './en/audit.json';
import chat from './en/chat.json';
import conversation from './en/conversation.json';
import finance from './en/finance.json';
import imports from './en/imports.json';
import loans from './en/loans.json';
import lunch from './en/lunch.json';
import media from './en/media.json';
import medical from './en/medical.json';
import pantry from './en/pantry.json';
import passes from './en/passes.json';
import policies from './en/policies.json';
import rooms from './en/rooms.json';
import salon from './en/salon.json';
import scanning from './en/scanning.json';
import staff from './en/staff.json';
import updates from './en/updates.json';

export const english = {
  ...common,
  audit,
  chat,
  conversation,
  finance,
  imports,
  loans,
  lunch,
  media,
  medical,
  pantry,
  passes,
  policies,
  rooms,
  salon,
  scanning,
  staff,
  updates,
};
