/** Changes with the model file. Embeddings of two versions are unrelated. */
export const COVER_MODEL_VERSION = 1;

/** The input is `VIEW_SIDE` rows of `VIEW_SIDE` RGB pixels, each from 0 to 255. */
export const VIEW_SIDE = 160;

export const INPUT_SHAPE = [1, VIEW_SIDE, VIEW_SIDE, 3];

/** The output is an embedding of unit length. */
export const EMBEDDING_LENGTH = 512;
