/** Release and master ids from here up are the sample catalog's, not Discogs'. */
export const FIRST_SAMPLE_RELEASE_ID = 990_000_000;
