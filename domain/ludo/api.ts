import { uniq } from 'es-toolkit/array/uniq';
import { array, number, object, string } from 'yup';
import { action, defineApi } from '../api';
import { idSchema } from '../ids';
import { HOUR } from '../time';
import { TOKENS_EACH } from './board';
import type { Game } from './game';
import { MAX_PLAYERS } from './invitation';
import { MODES } from './play';

export const MAX_INVITEES = MAX_PLAYERS - 1;

const INVITES = { count: 30, per: HOUR };

const inviteeIds = array(idSchema)
  .required()
  .min(1, 'Choose someone to play with.')
  .max(MAX_INVITEES, `Choose at most ${MAX_INVITEES} people.`)
  .test('distinct', 'Choose each person once.', (ids) => !ids || uniq(ids).length === ids.length);

const ofGame = object({ gameId: idSchema }).required();
const ofGuest = ofGame.shape({ guestId: idSchema });
const withSalt = ofGame.shape({
  salt: string()
    .required()
    .matches(/^[0-9a-f]{32}$/),
});
const ofTurn = ofGame.shape({ stateNumber: number().required().integer().min(0) });

/** The phone makes the id, so a request that is sent twice makes one game. */
const newGame = ofGame.shape({
  mode: string().required().oneOf(MODES),
  inviteeIds: inviteeIds.when('mode', {
    is: 'teamUp',
    then: (ids) => ids.min(MAX_INVITEES, `Team Up needs ${MAX_INVITEES} other players.`),
  }),
});

export const ludoApi = defineApi('ludo', {
  create: action('member', newGame, INVITES).answers(),
  /** Answers with the one rematch of a game, whoever asked for it first. */
  rematch: action('member', ofGame.shape({ rematchId: idSchema }), INVITES).answers<Game>(),
  invite: action('member', ofGame.shape({ inviteeIds }), INVITES).answers(),
  drop: action('member', ofGuest).answers(),
  choosePartner: action('member', ofGuest).answers(),
  join: action('member', withSalt).answers(),
  start: action('member', withSalt).answers(),
  /** Declines an invite, cancels one's own, or gives up a game. */
  leave: action('member', ofGame).answers(),
  roll: action('member', ofTurn).answers(),
  move: action(
    'member',
    ofTurn.shape({ token: number().required().integer().min(0).lessThan(TOKENS_EACH) }),
  ).answers(),
});
