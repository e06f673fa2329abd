export interface SleevePalette {
  background: string;
  shape: string;
  text: string;
}

export const SLEEVE_PALETTES: readonly SleevePalette[] = [
  {background: '#1F3A5F', shape: '#F2C14E', text: '#F6EFE6'},
  {background: '#C93F24', shape: '#1C1714', text: '#FFF3E0'},
  {background: '#E9DFC9', shape: '#2F6F5E', text: '#1C1714'},
  {background: '#F2B134', shape: '#B5301C', text: '#1C1714'},
  {background: '#17403A', shape: '#E8743B', text: '#E9DFC9'},
  {background: '#2B1B3D', shape: '#F06C9B', text: '#F6EFE6'},
  {background: '#C9D7E4', shape: '#1F3A5F', text: '#16243A'},
  {background: '#E8A598', shape: '#7A2232', text: '#2A1215'},
  {background: '#2A2320', shape: '#E4572E', text: '#F6EFE6'},
  {background: '#9DB17C', shape: '#24351F', text: '#16200F'},
  {background: '#5B2333', shape: '#F2C9A0', text: '#F6EFE6'},
];

const PATTERNS = [
  'sun',
  'bars',
  'arcs',
  'waves',
  'peaks',
  'dots',
  'steps',
] as const;

export type SleevePattern = (typeof PATTERNS)[number];

function hashText(text: string): number {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) % 1_000_003;
  }
  return hash;
}

/** The list lengths are coprime, so every pairing occurs. */
export function getPlaceholderDesign(albumKey: string) {
  const hash = hashText(albumKey);
  return {
    palette: SLEEVE_PALETTES[hash % SLEEVE_PALETTES.length],
    pattern: PATTERNS[hash % PATTERNS.length],
  };
}
