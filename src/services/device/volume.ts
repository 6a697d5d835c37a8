// react-native-volume-manager throws on import where it is not linked, so only the phone entry imports this.
import { VolumeManager } from 'react-native-volume-manager';
import type { BooleanObserver } from '../appServices';

/** Playback ignores the ring switch, so only a media volume of 0 silences it. */
export const observeMuted: BooleanObserver = (listener) => {
  // Android emits events for every stream type, so the media volume is read again each time.
  const readVolume = () =>
    VolumeManager.getVolume().then(
      ({ volume }) => listener(volume === 0),
      () => listener(false),
    );
  void readVolume();
  const subscription = VolumeManager.addVolumeListener(readVolume);
  return () => subscription.remove();
};
