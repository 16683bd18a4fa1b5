import { lockAsync, OrientationLock } from 'expo-screen-orientation';

export const orientation = {
  /** Lets the screen follow the device's rotation, or locks it to portrait. */
  setRotationAllowed: (isAllowed) =>
    lockAsync(isAllowed ? OrientationLock.DEFAULT : OrientationLock.PORTRAIT_UP),
};
