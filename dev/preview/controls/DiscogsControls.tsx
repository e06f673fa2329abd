import {useState} from 'react';
import {selectDiscogsConnection} from '../../../store/discogs';
import type {Preview} from '../preview';

interface FakeLists {
  collection: number[];
  wantlist: number[];
  isRevoked?: boolean;
}

/** Edits the connected account on the fake Discogs, as its user could there. */
export function DiscogsControls({preview}: {preview: Preview}) {
  const [summary, setSummary] = useState('');

  async function editLists(edit: (lists: FakeLists) => FakeLists) {
    const connection = selectDiscogsConnection(
      preview.runtime.store.getState(),
    );
    if (connection === null) {
      setSummary('Connect Discogs in Settings first');
      return;
    }
    const url = `${preview.services.config.apiUrl}/dev/discogs-accounts/${encodeURIComponent(connection.username)}`;
    const lists = edit(await (await fetch(url)).json());
    await fetch(url, {
      method: 'PUT',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify(lists),
    });
    setSummary(
      `${lists.collection.length} in the collection, ${lists.wantlist.length} wanted. "Sync now" reads the wantlist.`,
    );
  }

  function addWant(lists: FakeLists): FakeLists {
    const listedIds = [...lists.collection, ...lists.wantlist];
    const album = preview.sampleAlbums
      .map(({release}) => release)
      .find(({releaseId}) => !listedIds.includes(releaseId));
    return {...lists, wantlist: lists.wantlist.concat(album?.releaseId ?? [])};
  }

  return (
    <fieldset>
      <legend>Discogs</legend>
      <button onClick={() => editLists(lists => lists)}>Count lists</button>
      <button onClick={() => editLists(addWant)}>Add a want</button>
      <button
        onClick={() =>
          editLists(lists => ({...lists, wantlist: lists.wantlist.slice(1)}))
        }>
        Remove a want
      </button>
      <button onClick={() => editLists(lists => ({...lists, isRevoked: true}))}>
        Revoke access
      </button>
      <p role="log" aria-label="Fake Discogs">
        {summary}
      </p>
    </fieldset>
  );
}
