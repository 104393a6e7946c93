import { generateSeries } from '../../../dev/stand-ins/archive/series';
import { chooseOption, fillPatient, findButton, findField, findText } from '../../support/app-page';
import { linkArchive } from '../../support/archive';
import { findRoom, MEDIA_PERMISSIONS } from '../../support/call-page';
import { buildPatient } from '../../support/requests';
import { findViewer } from '../../viewer/viewer-page';
import { goBack, openTab, type TourContext } from './tour';

const LOCAL_ID = 'A-1';

/** The emergency doctor and the neurologist on call. */
export async function tourStroke({ region, openApp, inspectScreen }: TourContext) {
  const identity = buildPatient({ localId: LOCAL_ID });
  region.standIns.archive.addSeries(generateSeries({ identity, instanceCount: 2 }));
  await linkArchive(region);
  const doctor = await openApp('emergency', MEDIA_PERMISSIONS);
  const expert = await openApp('neurologist', MEDIA_PERMISSIONS);

  await findButton(doctor, 'Stroke alert').click();
  await inspectScreen('stroke form', findField(doctor, 'NIHSS (0–42)'));
  await chooseOption(doctor, 'Identity unknown? Tap the estimated age', '≈ 70');
  await chooseOption(doctor, 'Witnessed onset, how long ago?', '30 min');
  await chooseOption(doctor, 'On anticoagulant', 'Unknown');
  await findField(doctor, 'NIHSS (0–42)').fill('14');
  await doctor.context().setOffline(true);
  await findButton(doctor, 'Send').click();
  await inspectScreen('undelivered alert', doctor.getByRole('alertdialog'));
  await doctor.context().setOffline(false);
  await inspectScreen('alert progress', doctor.getByRole('list', { name: 'Alerted experts' }));
  await inspectScreen('incoming alert', expert.getByRole('alertdialog'));
  await findButton(expert, 'Open').click();
  await inspectScreen('untaken stroke case', findButton(expert, 'Take'));
  await findButton(expert, 'Take').click();

  await findButton(doctor, 'Start video').click();
  await inspectScreen('incoming call', findButton(expert, 'Accept'));
  await findButton(expert, 'Voice only').click();
  await findButton(doctor, 'Stop camera').click();
  await inspectScreen('call', findRoom(expert).getByText('Dr Karim Haddad'));
  await findButton(doctor, 'Hang up').click();

  await findButton(doctor, 'Correct identity').click();
  await inspectScreen('identity correction', findButton(doctor, 'Save correction'));
  await fillPatient(doctor);
  await findField(doctor, 'Local patient ID').fill(LOCAL_ID);
  await findButton(doctor, 'Save correction').click();
  await findText(doctor, 'LEBŒUF Hélène').waitFor();
  await findButton(doctor, 'Add info').click();
  await findButton(doctor, 'Archive import').click();
  await findButton(doctor, 'Search').click();
  await inspectScreen('archive import', doctor.getByRole('checkbox'));
  await doctor.getByRole('checkbox').click();
  await findButton(doctor, 'Attach 1 series').click();
  await inspectScreen('added information', findField(doctor, 'Information to add'));
  await findButton(doctor, 'Send').click();

  await findButton(expert, /^Generated series/).click();
  await inspectScreen('viewer', findText(findViewer(expert), /^\d+ \/ \d+$/));
  await goBack(expert, 2);
  await inspectScreen('received requests', findButton(expert, /G\. R\. 1948/));

  await openTab(expert, 'Messages');
  await inspectScreen('conversations', findButton(expert, /Stroke network/));
  await findButton(expert, /Stroke network/).click();
  await inspectScreen('conversation', findText(expert, /^The case review/));
  await findButton(expert, /4 members/).click();
  await inspectScreen('members', findButton(expert, 'Leave group'));
  await findButton(expert, 'Add members').click();
  await inspectScreen('adding members', findField(expert, 'Search the directory'));
  await goBack(expert, 3);
  await findButton(expert, 'New message').click();
  await inspectScreen('directory', findButton(expert, 'New group'));
  await findButton(expert, 'New group').click();
  await inspectScreen('new group', findButton(expert, 'Next'));
}
