import {defineScopedMessages} from '../../i18n/messages';

export const messages = defineScopedMessages('notices', {
  title: 'Notices',
  discogsTitle: 'Discogs',
  discogsBody:
    'This application uses Discogs’ API but is not affiliated with, sponsored or endorsed by Discogs. ‘Discogs’ is a trademark of Zink Media, LLC.\n\nThe catalogue on your phone is built from Discogs’ monthly data dump, which is in the public domain (CC0).',
  previewsTitle: 'Previews',
  previewsBody:
    'Song previews are provided courtesy of iTunes. They are streamed, never saved.',
  enginesTitle: 'On your phone',
  enginesBody:
    'Text and barcodes are read with Google’s ML Kit, under the ML Kit Terms of Service. Covers are recognised with LiteRT and a model derived from MediaPipe’s MobileNetV2, both by Google (Apache 2.0). Your records are kept in SQLite (public domain) with sqlite-vec (MIT).',
  licences: 'Open-source licences',
  licenceWithoutText: 'Distributed under the {type} licence.',
});
