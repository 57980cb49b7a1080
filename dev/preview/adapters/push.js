const PERMISSION_KEY = 'pushPermission';

function addInertListener() {
  return { remove() {} };
}

/** A `pushTap` CustomEvent with the detail `{ notificationId, deepLink }` previews a tap. */
function addTapListener(listener) {
  const handleTap = (event) => listener(event.detail);
  addEventListener('pushTap', handleTap);
  return { remove: () => removeEventListener('pushTap', handleTap) };
}

/**
 * Grants the permission on request and registers a token, so that the dev console lists each push.
 * Set `sessionStorage.pushPermission = 'denied'` to preview a denial.
 */
export const push = {
  getPermission: async () => sessionStorage.getItem(PERMISSION_KEY) ?? 'undetermined',
  async requestPermission() {
    sessionStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  getToken: async () => ({ token: 'browser-preview', platform: 'android' }),
  addTokenListener: addInertListener,
  addReceivedListener: addInertListener,
  addTapListener,
};
