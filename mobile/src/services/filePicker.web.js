const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(input.files[0]);
    };
    // Safari forgets an input that is not in the page while its picker is open.
    document.body.append(input);
    input.click();
  });

export const pickFile = async maxBytes => {
  const file = await chooseFile();
  if (!file) return null;
  const { name, size } = file;
  return size > maxBytes ? { name } : { name, bytes: await file.arrayBuffer() };
};
