import { createAlarm, type AlarmSound } from './alarm';

test('an urgent alarm interrupts the ringtone, which then resumes', () => {
  const sounds: (AlarmSound | undefined)[] = [];
  const alarm = createAlarm((sound) => sounds.push(sound));

  const stopRingtone = alarm.startSound('ringtone');
  const stopUrgentAlarm = alarm.startSound('urgent');
  stopUrgentAlarm();
  stopRingtone();

  expect(sounds).toEqual(['ringtone', 'urgent', 'ringtone', undefined]);
});
