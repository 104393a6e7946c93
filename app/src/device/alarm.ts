export type AlarmSound = 'urgent' | 'ringtone';

export interface Alarm {
  /**
   * Loops `sound`, with vibration, until the returned function is called. While both sounds are
   * requested, `urgent` is the one heard.
   */
  startSound(sound: AlarmSound): () => void;
  /** Present in a browser, which plays no sound between a reload and the user's next input. */
  autoplayBlock?: { isActive: () => boolean; subscribe: (listener: () => void) => () => void };
}

/** Builds an `Alarm` on a platform player that loops one sound, or none, at a time. */
export function createAlarm(setSound: (sound: AlarmSound | undefined) => void): Alarm {
  const requests = new Set<{ sound: AlarmSound }>();
  let currentSound: AlarmSound | undefined;

  function updateSound(): void {
    const sounds = Array.from(requests, (request) => request.sound);
    const nextSound = sounds.includes('urgent') ? 'urgent' : sounds[0];
    if (nextSound === currentSound) return;
    currentSound = nextSound;
    setSound(nextSound);
  }

  return {
    startSound(sound) {
      const request = { sound };
      requests.add(request);
      updateSound();
      return () => {
        requests.delete(request);
        updateSound();
      };
    },
  };
}
