import { fault, type Fault } from '@attendance/core/contract';
import { LIMITS } from '@attendance/core/rules';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { describeFault, WordedFailure } from '../i18n/failures';

const WIDTH = 512;

function refuse(found: Fault): never {
  throw new WordedFailure(describeFault(found));
}

const unreadable = (): never => refuse('not_an_image');

async function shrink(uri: string, width: number): Promise<string> {
  const image = await ImageManipulator.manipulate(uri).resize({ width }).renderAsync();
  // JPEG would turn a logo's transparent ground black.
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}

/** A small copy of the picture that the user picks, or null when they back out. The system's picker needs no permission. */
export async function pickPicture(): Promise<string | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [1, 1],
  }).catch(unreadable);
  const picked = assets?.[0];
  if (!picked) return null;
  if (picked.width * picked.height > LIMITS.imagePixels)
    refuse(fault('too_many_pixels', LIMITS.imagePixels / 1_000_000));
  // The width is 0 where the system does not report one.
  return shrink(picked.uri, Math.min(picked.width || WIDTH, WIDTH)).catch(unreadable);
}
