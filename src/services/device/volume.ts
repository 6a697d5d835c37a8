// react-native-volume-manager throws on import where it is not linked, so only the phone entry imports this.
import { VolumeManager, type VolumeResult } from 'react-native-volume-manager';
import type { BooleanObserver } from '../appServices';

/** Playback ignores the ring switch, so only a media volume of 0 silences it. */
export const observeMuted: BooleanObserver = (listener) => {
  // Android also reports the ring and alarm volumes. iOS has one volume and no `type`.
  function reportVolume({ volume, type = 'music' }: VolumeResult): void {
    if (type === 'music') listener(volume === 0);
  }
  VolumeManager.getVolume().then(reportVolume, () => listener(false));
  // The event's own value is used, because getVolume can return the old one after an event on iOS.
  const subscription = VolumeManager.addVolumeListener(reportVolume);
  return () => subscription.remove();
};
