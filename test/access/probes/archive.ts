import { archiveRoutes } from '@tele/contract/archive';
import { buildImportInput } from '../../../dev/sample/insert-archive';
import { generateSeries } from '../../../dev/stand-ins/archive/series';
import { linkArchive } from '../../support/archive';
import { CANARY, type AccessProbe, type AccessScenario } from '../scenario';

/** Links the requester's archive, which holds one series, and stages that series. */
async function stageSeries({ region, requester, request }: AccessScenario) {
  const identity = { ...request.patient, localId: CANARY };
  const series = generateSeries({ identity, instanceCount: 1 });
  region.standIns.archive.addSeries(series);
  await linkArchive(region);
  const input = buildImportInput(series, request.patient.id);
  await requester.sendCommand(archiveRoutes.importSeries, input);
  return { ...input, attachmentId: input.attachment.id, field: 'PatientID', text: CANARY };
}

function probeRoute(route, expected: number): AccessProbe {
  return {
    route,
    expected,
    async callAsOutsider(scenario) {
      const { attachmentId, ...input } = await stageSeries(scenario);
      return route.method === 'GET'
        ? scenario.outsider.callRoute(route, { attachmentId })
        : scenario.outsider.sendCommand(route, { attachmentId, ...input });
    },
  };
}

// 409 is `archiveNotLinked`: the link of the requester's establishment does not serve the outsider.
export const probes: AccessProbe[] = [
  probeRoute(archiveRoutes.searchArchive, 409),
  probeRoute(archiveRoutes.listArchiveSeries, 409),
  probeRoute(archiveRoutes.importSeries, 409),
  probeRoute(archiveRoutes.retrySeriesImport, 404),
  probeRoute(archiveRoutes.getSeries, 404),
];
