/** The browser's notifications, for a tab that is hidden. */
export const systemAlerts = window.Notification && {
  permission: () => Notification.permission,
  ask: () => Notification.requestPermission(),
  show({ id, title, body }, onOpen) {
    if (!document.hidden || Notification.permission !== 'granted') return;
    new Notification(title, { body, tag: id }).addEventListener('click', () => {
      window.focus();
      onOpen();
    });
  },
};
