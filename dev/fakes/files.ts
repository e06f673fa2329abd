import {
  DiskFullError,
  type FilePicker,
  type FileStore,
  type Links,
  type PickedFile,
  type Sharing,
} from '../../services/files';

export class FakeFileStore implements FileStore {
  readonly files = new Map<string, Uint8Array>();
  isDiskFull = false;

  async writeFile(relativePath: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) {
      throw new DiskFullError(`no space to write ${relativePath}`);
    }
    this.files.set(relativePath, bytes);
  }

  async removeFile(relativePath: string): Promise<void> {
    this.files.delete(relativePath);
  }

  async listFiles(relativeDirectory: string): Promise<string[]> {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${relativeDirectory}/`),
    );
  }

  getUri(relativePath: string): string {
    return `file:///${relativePath}`;
  }
}

export class FakeFilePicker implements FilePicker {
  /** Null stands for the user cancelling. */
  nextFile: PickedFile | null = null;

  async pickCsvFile(): Promise<PickedFile | null> {
    return this.nextFile;
  }
}

export class FakeSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: {fileName: string; content: string}[] = [];

  async shareText(message: string): Promise<void> {
    this.texts.push(message);
  }

  async shareCsvFile(fileName: string, content: string): Promise<void> {
    this.files.push({fileName, content});
  }
}

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];

  async openUrl(url: string): Promise<void> {
    this.openedUrls.push(url);
  }

  openSystemSettings(): Promise<void> {
    return this.openUrl('app-settings:');
  }
}
