import { EventEmitter } from 'node:events';

/** A test sets `permission`, `promptResult` and `pendingTap`, and sends events with `emit`. */
export function createFakePush() {
  const emitter = new EventEmitter();

  function addListener(eventName, listener) {
    emitter.on(eventName, listener);
    return { remove: () => emitter.off(eventName, listener) };
  }

  const push = {
    permission: 'undetermined',
    promptResult: 'granted',
    /** Delivered to every new listener, as by a phone that repeats its launch intent. */
    pendingTap: null,
    emit: (eventName, payload) => emitter.emit(eventName, payload),

    getPermission: async () => push.permission,
    async requestPermission() {
      push.permission = push.promptResult;
      return push.permission;
    },
    getToken: async () => ({ token: 'device-token', platform: 'ios' }),
    addTokenListener: (listener) => addListener('token', listener),
    addReceivedListener: (listener) => addListener('received', listener),
    addTapListener(listener) {
      if (push.pendingTap) listener(push.pendingTap);
      return addListener('tap', listener);
    },
  };
  return push;
}
