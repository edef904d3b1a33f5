/** React Native reads the file behind `uri` itself while it sends the form. */
export async function pictureForm(uri: string): Promise<FormData> {
  const form = new FormData();
  form.append('file', { uri, name: 'picture.png', type: 'image/png' } as unknown as Blob);
  return form;
}
