let downloadUrl = null;

export const shareText = async message => {
  if (!navigator.share) {
    await navigator.clipboard.writeText(message);
    return 'copied';
  }

  try {
    await navigator.share({ text: message });
    return 'shared';
  } catch (error) {
    if (error.name === 'AbortError') return 'cancelled';
    throw error;
  }
};

export const clearSharedFiles = async () => {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
  downloadUrl = null;
};

export const shareFile = async ({ name, type, text }) => {
  await clearSharedFiles();
  downloadUrl = URL.createObjectURL(new Blob([text], { type }));
  Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
  return 'shared';
};
