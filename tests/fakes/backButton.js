import { BackHandler } from 'react-native';

let handlers = [];

/** Android's back button: the newest handler is asked first, and if none takes it the app exits. */
export const backButton = {
  reset() {
    handlers = [];
    this.hasExited = false;
    BackHandler.exitApp = () => (this.hasExited = true);
    BackHandler.addEventListener = (_type, handler) => {
      handlers.unshift(handler);
      return { remove: () => (handlers = handlers.filter((other) => other !== handler)) };
    };
  },
  press() {
    if (!handlers.some((handler) => handler())) BackHandler.exitApp();
  },
};
