import { NativeEventEmitter, NativeModules } from 'react-native';

/** Emitted by FileDropListener.kt and FileDrop.m with `[{ uri, name }]`. */
const DROP_EVENT_NAME = 'filesDropped';

export const dropSource = {
  addDropListener(listener) {
    // FileDrop exists on iOS only. On Android the emitter needs no module.
    const emitter = new NativeEventEmitter(NativeModules.FileDrop);
    const subscription = emitter.addListener(DROP_EVENT_NAME, files =>
      listener({
        type: 'files',
        files: files.map(file => ({ ...file, isAccessTemporary: true })),
        omittedCount: 0,
      }),
    );
    return () => subscription.remove();
  },
};
