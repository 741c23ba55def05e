/** Lets the browser open the app without a connection. It works on https and loopback only. */
export function keepAppOffline() {
  navigator.serviceWorker?.register('/app/offline.js').catch(() => {});
}
