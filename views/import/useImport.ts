import {useState} from 'react';
import {useToast} from '../../components/useToast';
import {CsvError} from '../../csv/csvError';
import type {ParseOptions} from '../../csv/parseRecords';
import {
  previewImport,
  readCsvFile,
  type ImportPreview,
} from '../../csv/previewImport';
import {importRecords} from '../../database/recordsImport';
import type {RecordStatus} from '../../database/schema/records';
import type {PickedFile} from '../../services/files';
import {useRuntime} from '../../store/runtime';

export interface ImportSource {
  file: PickedFile;
  options: ParseOptions;
}

export interface PreviewState {
  step: 'preview';
  source: ImportSource;
  preview: ImportPreview;
  hasSaveFailed: boolean;
}

export interface RejectedState {
  step: 'rejected';
  source: ImportSource;
  /** Null when the file itself could not be read. */
  error: CsvError | null;
}

type ImportState =
  | {step: 'intro'}
  | {step: 'reading'; fileName: string}
  | RejectedState
  | PreviewState
  | {step: 'importing'; processedCount: number; totalCount: number}
  | {step: 'done'; addedCount: number; status: RecordStatus};

export function useImport() {
  const {database, catalog, services} = useRuntime();
  const {runAction} = useToast();
  const [state, setState] = useState<ImportState>({step: 'intro'});

  async function loadPreview(source: ImportSource) {
    setState({step: 'reading', fileName: source.file.name});
    try {
      const text = await readCsvFile(source.file);
      const preview = await previewImport(
        database.reader,
        catalog,
        text,
        source.options,
      );
      setState({step: 'preview', source, preview, hasSaveFailed: false});
    } catch (error) {
      setState({
        step: 'rejected',
        source,
        error: error instanceof CsvError ? error : null,
      });
    }
  }

  async function pickFile() {
    const file = await services.filePicker.pickCsvFile();
    if (file !== null) {
      await loadPreview({file, options: {}});
    }
  }

  async function saveRecords(previewState: PreviewState) {
    const {drafts} = previewState.preview;
    const showProgress = (processedCount: number) =>
      setState({step: 'importing', processedCount, totalCount: drafts.length});
    showProgress(0);
    try {
      const {added} = await database.write(transaction =>
        importRecords(transaction, drafts, showProgress),
      );
      setState({
        step: 'done',
        addedCount: added.length,
        status: drafts[0].status,
      });
    } catch (error) {
      console.warn(error);
      setState({...previewState, hasSaveFailed: true});
    }
  }

  return {
    state,
    chooseFile: () => runAction(pickFile),
    changeOptions: ({file, options}: ImportSource, changes: ParseOptions) =>
      loadPreview({file, options: {...options, ...changes}}),
    saveRecords,
  };
}
