import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

export interface KeepAwakeService {
  /** Keeps the screen on until the returned function is called. */
  acquire(tag: string): () => void;
}

export const deviceKeepAwake: KeepAwakeService = {
  acquire(tag) {
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => void deactivateKeepAwake(tag).catch(console.warn);
  },
};
