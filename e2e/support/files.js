/** Taps a control that opens the file picker, and picks a file with this content. */
export const chooseFile = async (
  phone,
  content,
  { name = 'results.csv', control = 'Choose a file' } = {},
) => {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(control)]);
  await chooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content),
  });
};
