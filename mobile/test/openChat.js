import { expect } from 'vitest';
import { openApp } from './openApp';

const STORES = [
  'background',
  'conversationActions',
  'conversations',
  'drafts',
  'messageActions',
  'outbox',
  'queries',
  'queue',
  'reading',
  'summary',
  'threadStore',
  'threads',
];

/** `openApp` with chat's stores. Online, it resolves once the list has been fetched. */
export async function openChat(company, person, options = {}) {
  const modules = [
    'stores/media',
    'stores/notifications',
    ...STORES.map((name) => `stores/chat/${name}`),
  ];
  const app = await openApp(company, person, { modules, ...options });
  const banners = [];
  app.pushService.onReceive((notification) => banners.push(notification));
  await expect.poll(app.status).toBe(options.online === false ? 'offline' : 'online');
  if (options.online !== false)
    await expect.poll(() => app.useConversations.getState().isLoaded).toBe(true);

  /** Opens a chat as its screen does, and waits for its first messages. */
  async function view(chat, where) {
    const close = app.openThread(chat.id, where);
    await expect.poll(() => app.getThread(chat.id)?.isReady).toBe(true);
    return close;
  }

  return {
    ...app,
    banners,
    view,
    shown: (chat) => app.getThread(chat.id)?.messages ?? [],
    queued: () => app.useQueue.getState().items,
    /** Loses the next matching request, or its reply. */
    loseNext(part, pattern = /./) {
      app.phone.faultFor = (request) => {
        if (!pattern.test(request)) return undefined;
        app.phone.faultFor = undefined;
        return part;
      };
    },
    async stored() {
      await app.flushCache();
      return JSON.stringify([...app.disk]);
    },
  };
}
