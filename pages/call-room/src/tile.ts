interface TileContent {
  name: string;
  statuses: string[];
  hasVideo: boolean;
}

/** The video, name and statuses of one participant. */
export class Tile {
  private readonly figure = appendElement(document.body, 'figure', 'tile');
  private readonly initials = appendElement(this.figure, 'span', 'initials');
  private readonly video = appendElement(this.figure, 'video');
  // A video element plays no sound until its first frame, which a voice call never sends.
  private readonly audio = appendElement(this.figure, 'audio');
  private readonly caption = appendElement(this.figure, 'figcaption');
  private readonly name = appendElement(this.caption, 'span', 'name');
  private readonly status = appendElement(this.caption, 'span', 'status');

  constructor(kind: 'self' | 'peer') {
    this.figure.classList.add(kind);
    this.initials.setAttribute('aria-hidden', 'true');
    this.status.setAttribute('role', 'status');
    this.video.autoplay = true;
    this.video.muted = true;
    this.video.playsInline = true;
    this.audio.autoplay = true;
  }

  playTrack(track: MediaStreamTrack): void {
    const element = track.kind === 'video' ? this.video : this.audio;
    element.srcObject = new MediaStream([track]);
  }

  setMirrored(isMirrored: boolean): void {
    this.figure.classList.toggle('mirrored', isMirrored);
  }

  render({ name, statuses, hasVideo }: TileContent): void {
    this.figure.classList.toggle('has-video', hasVideo);
    this.status.hidden = statuses.length === 0;
    updateText(this.initials, getInitials(name));
    updateText(this.name, name);
    updateText(this.status, statuses.join(' · '));
  }

  remove(): void {
    this.figure.remove();
  }
}

function appendElement<Tag extends keyof HTMLElementTagNameMap>(
  parent: HTMLElement,
  tag: Tag,
  className = '',
): HTMLElementTagNameMap[Tag] {
  return parent.appendChild(Object.assign(document.createElement(tag), { className }));
}

/** Rewriting the same text would make a screen reader repeat it. */
function updateText(element: HTMLElement, text: string): void {
  if (element.textContent !== text) element.textContent = text;
}

/** Uses the last two words, which skips a title such as "Dr". */
function getInitials(name: string): string {
  return name
    .split(/\s+/)
    .slice(-2)
    .map(([letter]) => letter)
    .join('');
}
