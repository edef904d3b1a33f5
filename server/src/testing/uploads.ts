import sharp, { type Sharp } from 'sharp';
import type { Client, Outcome } from './client';

export function makePicture(width = 8, height = 8): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'teal' } });
}

export function formWith(file: Buffer | string, name = 'file'): FormData {
  const form = new FormData();
  form.append(name, new Blob([Buffer.from(file)], { type: 'image/jpeg' }), 'picture.jpg');
  return form;
}

/** Uploads the file, by default a small picture. */
export async function upload<T>(person: Client, url: string, file?: Buffer | string): Promise<Outcome<T>> {
  return person.send('PUT', url, formWith(file ?? (await makePicture().png().toBuffer())));
}
