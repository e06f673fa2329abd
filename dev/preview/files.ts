import {createStore, del, entries, set} from 'idb-keyval';
import type {SecureStore} from '../../services/device';
import type {FilePicker, Links, Sharing} from '../../services/files';
import {FakeFileStore} from '../fakes/files';

export const fileObjectStore = createStore('riffle-files', 'files');

/** Mirrors its files in IndexedDB, to survive a reload. */
export class BrowserFileStore extends FakeFileStore {
  private readonly uris = new WeakMap<Uint8Array, string>();

  async loadFiles(): Promise<void> {
    for (const [path, bytes] of await entries<string, Uint8Array>(
      fileObjectStore,
    )) {
      this.files.set(path, bytes);
    }
  }

  override async writeFile(
    relativePath: string,
    bytes: Uint8Array,
  ): Promise<void> {
    await super.writeFile(relativePath, bytes);
    await set(relativePath, bytes, fileObjectStore);
  }

  override async removeFile(relativePath: string): Promise<void> {
    await super.removeFile(relativePath);
    await del(relativePath, fileObjectStore);
  }

  override getUri(relativePath: string): string {
    const bytes = this.files.get(relativePath) ?? new Uint8Array();
    const uri =
      this.uris.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.uris.set(bytes, uri);
    return uri;
  }
}

export const browserFilePicker: FilePicker = {
  pickCsvFile: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(
          file
            ? {
                name: file.name,
                byteCount: file.size,
                readText: () => file.text(),
              }
            : null,
        );
      };
      input.click();
    }),
};

export const browserSharing: Sharing = {
  shareText: async message => window.alert(message),
  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], {type: 'text/csv'}));
    link.download = fileName;
    link.click();
  },
};

export const browserLinks: Links = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  openSystemSettings: async () =>
    window.alert('On a phone, this opens the Settings app.'),
};

export const browserSecureStore: SecureStore = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};
