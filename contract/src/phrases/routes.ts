import { defineCommand } from '../api';
import { idSchema } from '../common';
import { phraseSchema } from './phrase';

export const phraseRoutes = {
  savePhrase: defineCommand({
    name: 'savePhrase',
    summary: 'Create or change one of the caller’s saved phrases',
    path: '/api/phrases',
    input: { phrase: phraseSchema },
  }),
  deletePhrase: defineCommand({
    name: 'deletePhrase',
    summary: 'Delete one of the caller’s saved phrases, if it still exists',
    path: '/api/phrases/:phraseId/delete',
    input: { phraseId: idSchema },
  }),
};
