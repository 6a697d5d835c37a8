// Follows ExpoLinkingModule on both platforms: the latest URL is kept until it is cleared.
const listeners = new Set();
let latestUrl = null;

module.exports = {
  getLinkingURL: () => latestUrl,
  clearInitialURL: () => void (latestUrl = null),
  addEventListener(_eventName, listener) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
  deliverUrl(url) {
    latestUrl = url;
    listeners.forEach((listener) => listener({ url }));
  },
};
