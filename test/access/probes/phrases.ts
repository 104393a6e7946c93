import { randomUUID } from 'node:crypto';
import { phraseRoutes } from '@tele/contract/phrases';
import { CANARY, type AccessProbe, type AccessScenario } from '../scenario';

async function saveExpertPhrase({ expert }: AccessScenario) {
  const phrase = { id: randomUUID(), text: CANARY };
  await expert.sendCommand(phraseRoutes.savePhrase, { phrase });
  return phrase;
}

export const probes: AccessProbe[] = [
  {
    route: phraseRoutes.savePhrase,
    expected: 404,
    async callAsOutsider(scenario) {
      const phrase = await saveExpertPhrase(scenario);
      return scenario.outsider.sendCommand(phraseRoutes.savePhrase, { phrase });
    },
  },
  {
    route: phraseRoutes.deletePhrase,
    expected: 'ownDataOnly',
    async callAsOutsider(scenario) {
      const { id: phraseId } = await saveExpertPhrase(scenario);
      const result = await scenario.outsider.sendCommand(phraseRoutes.deletePhrase, { phraseId });
      const phrases = await scenario.region.db.selectFrom('phrases').select('id').execute();
      expect(phrases).toContainEqual({ id: phraseId });
      return result;
    },
  },
];
