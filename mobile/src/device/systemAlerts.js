/** Alerts outside the app. A phone has none, because they would need a push vendor. */
export const systemAlerts = null;
