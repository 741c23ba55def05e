const { fork } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function startServer() {
  globalThis.demoCompany = fork(require.resolve('./demoCompany.mjs'));
  const [{ url, tokens }] = await once(globalThis.demoCompany, 'message');
  process.env.EXPO_PUBLIC_API_URL = url;
  process.env.DEMO_TOKENS = JSON.stringify(tokens);
};
