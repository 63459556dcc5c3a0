// expo-linking and expo-keep-awake, as their Kotlin has them.

export const links = {
  newest: null,
  getLinkingURL: () => links.newest,
  clearInitialURL: () => void (links.newest = null),
};

export const window = { exists: true, staysOn: false };

const tags = new Set();

function needWindow() {
  if (!window.exists) throw new Error('The current activity is no longer available');
}

export const keepAwake = {
  async activateKeepAwakeAsync(tag) {
    needWindow();
    if (tags.size === 0) window.staysOn = true;
    tags.add(tag);
  },
  async deactivateKeepAwake(tag) {
    needWindow();
    if (tags.delete(tag) && tags.size === 0) window.staysOn = false;
  },
};
