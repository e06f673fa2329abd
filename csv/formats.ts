export type Medium = 'vinyl' | 'other' | 'unknown';

// Discogs cuts the Format cell off at this length.
const TRUNCATED_FORMAT_LENGTH = 50;

const VINYL_PATTERN = /^(?:LP|Vinyl|Flexi.*|Lathe.*|Acetate|[\d½.]+["”″])$/i;
const OTHER_MEDIUM_PATTERN =
  /^(?:CD.*|SACD|HDCD|DVD.*|HD DVD.*|Blu-ray.*|Hybrid|DualDisc|Cass.*|M\/cass|8-Tr.*|4-Tr.*|Reel.*|DAT|DCC|MD|Minidisc|MiniDV|File|M\/Stick|Floppy|VHS|Beta.*|Laserdisc|VCD|UMD|Shellac|Cyl.*)$/i;

/**
 * Classifies a Format cell such as `Box, Ltd + 2xLP, Album + CD`. Each part
 * between plus signs starts with its medium; a vinyl part starts with its size.
 */
export function getMedium(format: string): Medium {
  const media = format.split('+').map(part =>
    part
      .split(',')[0]
      .trim()
      .replace(/^\d+\s*[x×]\s*/i, ''),
  );
  if (media.some(medium => VINYL_PATTERN.test(medium))) {
    return 'vinyl';
  }
  // Trimming the cell may have removed a final space.
  if (media.length > 1 && format.length >= TRUNCATED_FORMAT_LENGTH - 1) {
    return 'unknown';
  }
  // Discogs lists a record of unstated size by its descriptions alone.
  return media.some(medium => OTHER_MEDIUM_PATTERN.test(medium))
    ? 'other'
    : 'vinyl';
}
