import {act, fireEvent, screen} from '@testing-library/react-native';
import {deleteRecord, updateRecord} from '../../database/records';
import {corrections} from '../../database/schema/corrections';
import {records} from '../../database/schema/records';
import {pressSheetButton, renderScreen} from '../../dev/testing/renderScreen';
import {addTestRecords, createDraft} from '../../dev/testing/testRecords';
import {createTestRuntime} from '../../dev/testing/testRuntime';
import {identifyText} from '../../identification/identifyText';
import {EditRecord} from './EditRecord';

const PINK_MOON = {
  releaseId: 1,
  masterId: 100,
  artist: 'Nick Drake',
  title: 'Pink Moon',
};
const BLUE = {
  releaseId: 2,
  masterId: 200,
  artist: 'Joni Mitchell',
  title: 'Blue',
};
const SPINE_TEXT = 'JON MITC LL BLU';

let runtime;
let navigator;

beforeEach(async () => {
  runtime = await createTestRuntime({releases: [PINK_MOON, BLUE]});
});

function typeText(label, text) {
  return act(async () =>
    fireEvent.changeText(screen.getByLabelText(label), text),
  );
}

async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.press(button);
  });
}

async function pickRelease(buttonLabel, release) {
  await pressButton(buttonLabel);
  const [, {onSelect}] = navigator.open.mock.lastCall;
  await act(async () => onSelect(createDraft(release)));
}

function getStoredRecords() {
  return runtime.database.reader.select().from(records);
}

describe('adding', () => {
  beforeEach(async () => {
    ({navigator} = await renderScreen(<EditRecord status="wanted" />, runtime));
    await typeText('Artist', ' Can ');
    await typeText('Title', 'Tago Mago');
  });

  it('saves typed fields', async () => {
    await typeText('Barcode', '0 9362-47555-2 4');

    await pressButton('Add to wantlist');

    expect(await getStoredRecords()).toMatchObject([
      {
        artist: 'Can',
        label: null,
        barcode: '0093624755524',
        releaseId: null,
        status: 'wanted',
      },
    ]);
  });

  it('does not confirm the pressing of an album from the catalog', async () => {
    await pickRelease('Search the catalogue', BLUE);

    await pressButton('Add to wantlist');

    expect(await getStoredRecords()).toMatchObject([
      {...BLUE, isPressingConfirmed: false},
    ]);
  });

  it.each([
    ['Artist', ' ', 'Enter the artist'],
    ['Title', '', 'Enter the title'],
    ['Year', '197', /^Enter a year from 1880/],
    ['Barcode', '093624755525', /^Check the digits/],
    ['Label', 'x'.repeat(501), 'Use at most 500 characters'],
  ])('refuses an invalid %s', async (label, text, expectedError) => {
    await typeText(label, text);

    await pressButton('Add to wantlist');

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(await getStoredRecords()).toEqual([]);
  });

  it('stays open with the typed text when the save fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest
      .spyOn(runtime.database, 'write')
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await pressButton('Add to wantlist');

    expect(screen.getByText(/didn’t save/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Tago Mago')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 0],
    ['Discard', 1],
  ])(
    'asks before closing, and follows "%s"',
    async (answer, expectedCloseCount) => {
      await pressButton('Close');

      await pressSheetButton(answer);

      expect(navigator.close).toHaveBeenCalledTimes(expectedCloseCount);
    },
  );
});

describe('editing a swept record', () => {
  let record;

  beforeEach(async () => {
    [record] = await addTestRecords(runtime.database, {
      ...PINK_MOON,
      source: 'sweep',
      spineText: SPINE_TEXT,
    });
    ({navigator} = await renderScreen(
      <EditRecord recordId={record.id} />,
      runtime,
    ));
    await screen.findByText('Edit record');
  });

  it('matches the same spine to the corrected album at confidence 1', async () => {
    await pickRelease('Change album', BLUE);

    await pressButton('Save');

    expect(
      await identifyText(runtime, {kind: 'spine', text: SPINE_TEXT}),
    ).toMatchObject({
      isCorrection: true,
      candidates: [{release: BLUE, score: 1}],
    });
  });

  it('drops the barcode of the album that it replaces', async () => {
    await typeText('Barcode', '093624755524');

    await pickRelease('Change album', BLUE);

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('');
  });

  it('makes no Correction when the match is unchanged', async () => {
    await typeText('Notes', 'Warped');

    await pressButton('Save');

    expect(await runtime.database.reader.select().from(corrections)).toEqual(
      [],
    );
  });

  it('confirms a chosen pressing', async () => {
    await pickRelease('Choose pressing', PINK_MOON);

    await pressButton('Save');

    expect(await getStoredRecords()).toMatchObject([
      {isPressingConfirmed: true},
    ]);
  });

  it.each([
    ['Same album', 1],
    ['A different record', null],
  ])(
    'asks about the link after a rename, and follows "%s"',
    async (answer, releaseId) => {
      await typeText('Title', 'Five Leaves Left');
      await pressButton('Save');

      await pressSheetButton(answer);

      expect(await getStoredRecords()).toMatchObject([
        {title: 'Five Leaves Left', releaseId},
      ]);
    },
  );

  it('keeps a change to another field that arrives meanwhile', async () => {
    await typeText('Notes', 'Warped');
    await act(() =>
      runtime.database.write(transaction =>
        updateRecord(transaction, record.id, {year: 1972}),
      ),
    );

    await pressButton('Save');

    expect(await getStoredRecords()).toMatchObject([
      {notes: 'Warped', year: 1972},
    ]);
  });

  it('saves a record that was deleted meanwhile', async () => {
    await typeText('Notes', 'Warped');
    await act(() =>
      runtime.database.write(transaction =>
        deleteRecord(transaction, record.id),
      ),
    );

    await pressButton('Save');

    expect(await getStoredRecords()).toMatchObject([
      {notes: 'Warped', deletedAt: null},
    ]);
  });

  it('closes without asking when nothing changed', async () => {
    await pressButton('Close');

    expect(navigator.close).toHaveBeenCalled();
  });
});

describe('editing a record that has no spine text', () => {
  beforeEach(async () => {
    const [record] = await addTestRecords(runtime.database, {
      ...PINK_MOON,
      source: 'import',
      barcode: '0093624755524',
    });
    ({navigator} = await renderScreen(
      <EditRecord recordId={record.id} />,
      runtime,
    ));
    await screen.findByText('Edit record');
  });

  it('makes a Correction for the saved name', async () => {
    await pickRelease('Change album', BLUE);

    await pressButton('Save');

    expect(
      await identifyText(runtime, {kind: 'spine', text: 'JONI MITCHELL BLUE'}),
    ).toMatchObject({
      isCorrection: true,
      candidates: [{release: BLUE, score: 1}],
    });
  });

  it('still matches the previous name to its own album', async () => {
    await pickRelease('Change album', BLUE);

    await pressButton('Save');

    expect(
      await identifyText(runtime, {
        kind: 'spine',
        text: 'NICK DRAKE PINK MOON',
      }),
    ).toMatchObject({candidates: [{release: PINK_MOON}]});
  });

  it('drops the barcode when another album is picked after unlinking', async () => {
    await pressButton('Unlink from the catalogue');

    await pickRelease('Search the catalogue', BLUE);

    expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('');
  });

  it('drops the barcode when it is renamed to a different record', async () => {
    await typeText('Title', 'Five Leaves Left');
    await pressButton('Save');

    await pressSheetButton('A different record');

    expect(await getStoredRecords()).toMatchObject([{barcode: null}]);
  });
});
