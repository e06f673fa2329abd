import type {Preview} from '../preview';

const SPINE_COUNTS = {short: 8, long: 40};

/** A worn spine, and one that the catalog lacks, to give Review unsure entries. */
const DIFFICULT_SPINES = [['JONI MITCHELL'], ['THE GARDEN SHED TAPES']];

export function ShelfControls({preview}: {preview: Preview}) {
  const getSpinePieces = (spineCount: number) =>
    preview.sampleAlbums
      .slice(0, spineCount - DIFFICULT_SPINES.length)
      .map(({release}) =>
        [release.artist, release.title, release.catalogNo ?? ''].map(piece =>
          piece.toUpperCase(),
        ),
      )
      .toSpliced(3, 0, ...DIFFICULT_SPINES);

  return (
    <fieldset>
      <legend>Shelf to sweep</legend>
      <p>Open Sweep, then pan along a shelf.</p>
      {Object.values(SPINE_COUNTS).map(spineCount => (
        <button
          key={spineCount}
          onClick={() => preview.showShelf(getSpinePieces(spineCount), 'slow')}>
          {spineCount} spines
        </button>
      ))}
      <button
        onClick={() =>
          preview.showShelf(getSpinePieces(SPINE_COUNTS.long), 'fast')
        }>
        Too fast
      </button>
      <label>
        <input
          type="checkbox"
          onChange={event => {
            preview.services.fileStore.isDiskFull = event.target.checked;
          }}
        />
        Disk is full
      </label>
    </fieldset>
  );
}
