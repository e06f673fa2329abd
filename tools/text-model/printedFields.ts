import type {CatalogRelease} from '../../recognition/release';
import {splitScripts} from '../../recognition/text/searchText';
import type {Random} from './random';

/** A release's fields as a sleeve may print them. A missing one is empty. */
export interface PrintedFields {
  artist: string;
  title: string;
  label: string;
  catalogNo: string;
}

/** Shortens or respells a credit, as name variations that the catalog lacks do. */
function varyArtist(random: Random, artist: string): string {
  const words = artist.split(' ');
  const members = artist.split(/, | \/ | [-–&] /);
  if (members.length > 1) {
    return random.hasChance(0.5)
      ? members.map(member => varyArtist(random, member)).join(', ')
      : members.slice(0, random.getInteger(1, members.length)).join(' / ');
  }
  if (words.length === 1 || random.hasChance(0.5)) {
    return random.pickItem([artist, `The ${artist}`, `${artist} Band`]);
  }
  const lastName = words[words.length - 1];
  return random.pickItem([lastName, `${words[0][0]}. ${lastName}`]);
}

function printArtist(random: Random, artist: string): string {
  if (artist === 'Various') {
    return random.pickItem(['', '', 'Various', 'Various Artists']);
  }
  let printed = random.pickItem(splitScripts(artist));
  if (random.hasChance(printed.length > 40 ? 0.4 : 0.05)) {
    printed = varyArtist(random, printed);
  }
  if (random.hasChance(0.3)) {
    printed = printed.replace(' & ', ' And ');
  }
  return random.hasChance(0.3) ? printed.replace(/^The /, '') : printed;
}

function printTitle(random: Random, title: string): string {
  const printed = random.pickItem(splitScripts(title));
  return random.hasChance(0.25) ? printed.replace(/ [([].*/, '') : printed;
}

function printLabel(random: Random, label: string): string {
  const printed = label.split(', ')[0].replace(/^Not On Label.*/, '');
  return random.hasChance(0.4)
    ? printed.replace(/ Record(?:ing)?s$/, '')
    : printed;
}

function printCatalogNo(random: Random, catalogNo: string): string {
  return catalogNo.replace(/[ -]/g, separator =>
    random.pickItem([separator, separator, '', ' ', '-']),
  );
}

/**
 * `otherRelease` lends its label and number to a pressing that the catalog
 * does not list.
 */
export function getPrintedFields(
  random: Random,
  release: CatalogRelease,
  otherRelease: CatalogRelease,
): PrintedFields {
  const isUnlisted = random.hasChance(0.15);
  const {catalogNo} = isUnlisted ? otherRelease : release;
  const {label} = isUnlisted && random.hasChance(0.6) ? otherRelease : release;
  return {
    artist: printArtist(random, release.artist),
    title: printTitle(random, release.title),
    label: printLabel(random, label ?? ''),
    catalogNo: printCatalogNo(random, catalogNo ?? ''),
  };
}
