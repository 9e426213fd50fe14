const blobsByUri = new Map();

function registerBlob(blob) {
  const uri = URL.createObjectURL(blob);
  blobsByUri.set(uri, blob);
  return uri;
}

function createPickedFile(file) {
  return { uri: registerBlob(file), name: file.name, mimeType: file.type, size: file.size };
}

function openFileChooser(attributes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...attributes,
  });
  document.body.append(input);
  return new Promise((resolve) => {
    function reportSelection() {
      const files = [...input.files].map(createPickedFile);
      input.remove();
      resolve({ status: files.length > 0 ? 'picked' : 'cancelled', files });
    }
    input.addEventListener('change', reportSelection);
    input.addEventListener('cancel', reportSelection);
    input.click();
  });
}

export const filePicker = {
  pickDocuments: () => openFileChooser({ accept: 'application/pdf,image/*', multiple: true }),
  pickPhotos: ({ selectionLimit }) =>
    openFileChooser({ accept: 'image/*', multiple: selectionLimit > 1 }),

  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    if (state === 'denied') return { status: 'denied', files: [] };
    return openFileChooser({ accept: 'image/*', capture: 'environment' });
  },

  createFormDataPart: ({ uri }) => blobsByUri.get(uri),
};

export const fileSharing = {
  async downloadFile({ url, headers, signal }) {
    const response = await fetch(url, { headers, signal });
    if (response.ok) return registerBlob(await response.blob());
    const error = new Error(`GET ${url} answered ${response.status}.`);
    throw Object.assign(error, { response: { status: response.status } });
  },

  async shareFile({ uri, fileName }) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};

export async function clearTemporaryFiles() {
  for (const uri of blobsByUri.keys()) URL.revokeObjectURL(uri);
  blobsByUri.clear();
}
