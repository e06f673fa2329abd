// pages/phone.html loads the WebAssembly runtimes, which Metro cannot bundle.
interface Window {
  sqliteReady: Promise<import('@sqlite.org/sqlite-wasm').Sqlite3Static>;
  Tesseract: typeof import('tesseract.js');
  ZXingWASM: typeof import('zxing-wasm/reader');
  preview: import('./preview').Preview;
}
