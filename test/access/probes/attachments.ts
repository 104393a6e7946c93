import { attachmentRoutes } from '@tele/contract/attachments';
import {
  buildDescriptor,
  downloadAttachment,
  listAttachments,
  sendPhotoRequest,
  uploadAttachment,
} from '../../support/attachments';
import { buildPatient } from '../../support/requests';
import type { AccessProbe, AccessScenario } from '../scenario';

function stagePhoto({ requester, request }: AccessScenario) {
  return uploadAttachment(requester, buildDescriptor(request.patient));
}

function sendPhoto({ region, requester, request }: AccessScenario) {
  return sendPhotoRequest(region, requester, { type: 'generic', patient: request.patient });
}

export const probes: AccessProbe[] = [
  {
    route: attachmentRoutes.addAttachment,
    expected: 404,
    callAsOutsider: async (scenario) =>
      uploadAttachment(scenario.outsider, await stagePhoto(scenario)),
  },
  {
    route: attachmentRoutes.discardAttachments,
    expected: 'ownDataOnly',
    async callAsOutsider(scenario) {
      const { id } = await stagePhoto(scenario);
      const result = await scenario.outsider.sendCommand(attachmentRoutes.discardAttachments, {
        attachmentIds: [id],
      });
      await expect(downloadAttachment(scenario.requester, id)).resolves.toBeDefined();
      return result;
    },
  },
  {
    route: attachmentRoutes.claimAttachments,
    expected: 404,
    async callAsOutsider(scenario) {
      const { id } = await stagePhoto(scenario);
      await scenario.outsider.callRoute(attachmentRoutes.claimAttachments, { attachmentIds: [id] });
      return downloadAttachment(scenario.outsider, id);
    },
  },
  {
    route: attachmentRoutes.listAttachments,
    expected: 'ownDataOnly',
    callAsOutsider: async (scenario) =>
      listAttachments(scenario.outsider, (await sendPhoto(scenario)).request.id),
  },
  {
    route: attachmentRoutes.signAttachmentUrl,
    expected: 404,
    callAsOutsider: async (scenario) =>
      downloadAttachment(scenario.outsider, (await sendPhoto(scenario)).photo.id),
  },
  {
    route: attachmentRoutes.downloadAttachment,
    expected: 401,
    async callAsOutsider(scenario) {
      const { outsider } = scenario;
      const { photo } = await sendPhoto(scenario);
      const ownPhoto = await uploadAttachment(outsider, buildDescriptor(buildPatient()));
      const { url } = await outsider.callRoute(attachmentRoutes.signAttachmentUrl, {
        attachmentId: ownPhoto.id,
        rendition: 'content',
      });
      return outsider.callRoute(
        attachmentRoutes.downloadAttachment,
        {},
        { url: url.replace(ownPhoto.id, photo.id) },
      );
    },
  },
];
