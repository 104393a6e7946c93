import { requestRecordType, requestRoutes } from '@tele/contract/requests';
import type { ServerFeature } from '../platform/feature';
import { handleCommand, handleUserRoute } from '../platform/http/handlers';
import { addReply } from './commands/add-reply';
import { createRequest } from './commands/create-request';
import { cancelRequest, closeRequest } from './commands/finish-request';
import { openRequest } from './commands/open-request';
import { publishPatientCorrection } from './commands/publish-patient-correction';
import { redirectRequest } from './commands/redirect-request';
import { takeRequest } from './commands/take-request';
import { listFinishedRequests, loadRequestSnapshot } from './request-lists';
import { loadRequestRecord, loadRequestRecords } from './request-records';

export const requestsFeature: ServerFeature = {
  routes: [
    handleUserRoute(requestRoutes.listFinishedRequests, ({ reader, input }) =>
      listFinishedRequests(reader, input),
    ),
    handleUserRoute(requestRoutes.getRequest, ({ reader, input }) =>
      loadRequestRecord(reader, input.requestId),
    ),
    handleCommand(requestRoutes.createRequest, (work, input) => createRequest(work, input, 'app'), {
      isUrgent: ({ request }) => request.urgency === 'urgent',
    }),
    handleCommand(requestRoutes.openRequest, openRequest),
    handleCommand(requestRoutes.takeRequest, takeRequest, { isUrgent: () => true }),
    handleCommand(requestRoutes.addReply, addReply),
    handleCommand(requestRoutes.redirectRequest, redirectRequest),
    handleCommand(requestRoutes.closeRequest, closeRequest),
    handleCommand(requestRoutes.cancelRequest, cancelRequest),
  ],
  recordSources: [
    { type: requestRecordType, loadRecords: loadRequestRecords, loadSnapshot: loadRequestSnapshot },
  ],
  eventHandlers: { patientCorrected: publishPatientCorrection },
};
