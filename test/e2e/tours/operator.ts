import { findButton, findField, findText } from '../../support/app-page';
import { goBack, type TourContext } from './tour';

export async function tourAdministration({ openApp, inspectScreen }: TourContext) {
  const page = await openApp('admin');
  await inspectScreen('administration', findButton(page, /^Users/));

  await findButton(page, /^Users/).click();
  await inspectScreen('users', findButton(page, /Dr Claire Vasseur/));
  await findButton(page, /Dr Claire Vasseur/).click();
  await inspectScreen('user', findButton(page, 'Disable account'));
  await goBack(page);
  await findButton(page, 'Invite a user').click();
  await inspectScreen('user form', findButton(page, 'Send invitation'));
  await goBack(page, 2);

  await findButton(page, /^Expert groups/).click();
  await findButton(page, 'New group').click();
  await inspectScreen('group form', findField(page, 'Name'));
  await goBack(page);
  await findButton(page, /^Stroke unit/).click();
  await inspectScreen('group', findButton(page, 'Remove Dr Claire Vasseur'));
  await findButton(page, 'Add members').click();
  await inspectScreen('group members', findButton(page, 'Add Dr Antoine Diallo'));
  await goBack(page, 3);

  await findButton(page, /^Establishments/).click();
  await inspectScreen('establishments', findButton(page, /^Hôpital de Brémont/));
  await findButton(page, 'New establishment').click();
  await inspectScreen('establishment form', findField(page, 'Name'));
  await goBack(page);
  await findButton(page, /^CHU de Valmont/).click();
  await inspectScreen('establishment', findButton(page, 'Link an archive'));
  await findButton(page, 'Link an archive').click();
  await inspectScreen('archive link', findField(page, 'DICOMweb address'));
  await goBack(page, 3);

  await findButton(page, /^Staff import/).click();
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, /^Choose/).click();
  const buffer = Buffer.from('Name;Email;Profession;Establishment\nZoé Lemaître;zoe;Nurse;CHU');
  await (await fileChooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer });
  await inspectScreen('staff import', findText(page, /^Row 2/));
  await goBack(page);

  await findButton(page, /^Activity/).click();
  await page.getByRole('tab', { name: 'By group' }).click();
  await inspectScreen('activity', findText(page, 'Internal medicine, Valmont').first());
  await goBack(page);
  await findButton(page, /^Portal credentials/).click();
  await inspectScreen('portal credentials', findButton(page, 'Revoke'));
  await goBack(page);
  await findButton(page, /^Tickets/).click();
  await inspectScreen('tickets', findText(page, 'No open tickets'));
}

export async function tourAudit({ openApp, inspectScreen }: TourContext) {
  const page = await openApp('auditor');
  await findField(page, 'Last name').fill('Nguyen');
  await findField(page, 'Birth date').fill('23/11/1971');
  await inspectScreen('audit search', findButton(page, 'Search'));
  await findButton(page, 'Search').click();
  await inspectScreen('audit log', findText(page, 'Dr Paul Garnier').first());
}
