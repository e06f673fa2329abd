/** Changes with the model file. Embeddings of two versions are unrelated. */
export const COVER_MODEL_VERSION = 1;

/** The input is `VIEW_SIDE` rows of `VIEW_SIDE` RGB pixels, each from 0 to 255. */
export const VIEW_SIDE = 160;

/** The pixels of surroundings on each side of a perfectly aligned sleeve. */
export const VIEW_MARGIN = 16;

export const INPUT_SHAPE = [1, VIEW_SIDE, VIEW_SIDE, 3];

/** The output starts with the embedding; the detections follow. */
export const EMBEDDING_LENGTH = 512;

/** A detection is a confidence, then x and y of four corners in view pixels. */
export const DETECTION_LENGTH = 9;
