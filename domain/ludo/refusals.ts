import { Refusal } from '../refusal';

/** The one answer for a game that is gone, over or someone else's, so none can be told apart. */
export const notOpen = () => new Refusal('not-found', 'This game is no longer open.');
