const onShow = new Map();

/** The browser's notifications, for a tab that is hidden. */
export const systemAlerts = window.Notification && {
  permission: () => Notification.permission,
  ask: () => Notification.requestPermission(),
  show(notification, onOpen) {
    if (!document.hidden || Notification.permission !== 'granted') return;
    const alert = new Notification(notification.title, {
      body: notification.body,
      tag: notification.id,
    });
    onShow.set(alert, notification);
    alert.addEventListener('close', () => onShow.delete(alert));
    alert.addEventListener('click', () => {
      window.focus();
      onOpen();
    });
  },
  withdraw(matches) {
    for (const [alert, notification] of onShow) if (matches(notification)) alert.close();
  },
};
