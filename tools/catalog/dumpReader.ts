import {createReadStream} from 'node:fs';
import {pipeline} from 'node:stream';
import {createGunzip} from 'node:zlib';
import {SaxesParser} from 'saxes';

export interface XmlElement {
  name: string;
  attributes: Record<string, string>;
  text: string;
  children: XmlElement[];
}

/** Returns the descendants of `element` at `path`, such as `labels/label`. */
export function findElements(element: XmlElement, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce(
      (parents, name) =>
        parents.flatMap(parent =>
          parent.children.filter(child => child.name === name),
        ),
      [element],
    );
}

export function getChildText(element: XmlElement, name: string): string {
  return element.children.find(child => child.name === name)?.text ?? '';
}

function createReleaseParser(onRelease: (element: XmlElement) => void) {
  const parser = new SaxesParser();
  const openElements: XmlElement[] = [];
  const appendText = (text: string) => {
    if (openElements.length > 1) {
      openElements[openElements.length - 1].text += text;
    }
  };
  parser.on('opentag', ({name, attributes}) => {
    if (openElements.length === 0 && name !== 'releases') {
      throw new Error(`root element must be <releases>, received <${name}>`);
    }
    const element = {name, attributes, text: '', children: []};
    // The root keeps no children, which bounds memory.
    if (openElements.length > 1) {
      openElements[openElements.length - 1].children.push(element);
    }
    openElements.push(element);
  });
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.on('closetag', () => {
    const element = openElements.pop();
    if (openElements.length === 1 && element?.name === 'release') {
      onRelease(element);
    }
  });
  return parser;
}

/**
 * Streams the `<release>` elements of a Discogs dump, `.xml` or `.xml.gz`.
 * `onProgress` receives the number of file bytes read.
 */
export async function* readReleaseElements(
  dumpPath: string,
  onProgress?: (byteCount: number) => void,
): AsyncGenerator<XmlElement> {
  const parsedElements: XmlElement[] = [];
  const parser = createReleaseParser(element => parsedElements.push(element));
  const file = createReadStream(dumpPath);
  // `pipeline` destroys its last stream with any error, so the loop throws it.
  const xml = dumpPath.endsWith('.gz')
    ? pipeline(file, createGunzip(), () => {})
    : file;
  try {
    for await (const chunk of xml.setEncoding('utf8')) {
      parser.write(chunk);
      onProgress?.(file.bytesRead);
      yield* parsedElements.splice(0);
    }
    parser.close();
  } catch (cause) {
    throw new Error(
      `Dump ${dumpPath} is truncated or malformed: ${(cause as Error).message}`,
      {cause},
    );
  }
}
