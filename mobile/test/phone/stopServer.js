module.exports = function stopServer() {
  globalThis.demoCompany.disconnect();
};
