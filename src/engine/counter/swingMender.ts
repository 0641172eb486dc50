import { continues, counts, joined, LONGEST_DROPOUT_MS, type Swing } from './swing';

export interface SwingListener {
  /** Once for each kick that counts, as soon as it is past its top. */
  onCounted(swing: Swing): void;
  /** Once for each swing of any height, when nothing more can be added to it. */
  onEnded(swing: Swing): void;
}

/** Joins the pieces of a swing that a fault of the model split, and tells the listener of each whole one once. */
export class SwingMender {
  /** The swing before, kept while the next may yet turn out to continue it. */
  private earlier: Swing | null = null;
  private announcedUntil = -Infinity;

  constructor(private readonly listener: SwingListener) {}

  /** A piece that is still in the air, and will go no higher. */
  pastTop(piece: Swing): void {
    this.announce(this.whole(piece));
  }

  /** A piece that has ended. */
  add(piece: Swing): void {
    const swing = this.whole(piece);
    if (swing === piece) this.idleAt(Infinity);
    this.announce(swing);
    this.earlier = swing;
  }

  /** No foot is raised at this time. */
  idleAt(t: number): void {
    if (!this.earlier || t - this.earlier.end <= LONGEST_DROPOUT_MS) return;
    this.listener.onEnded(this.earlier);
    this.earlier = null;
  }

  private whole(piece: Swing) {
    return this.earlier && continues(this.earlier, piece) ? joined(this.earlier, piece) : piece;
  }

  private announce(swing: Swing) {
    if (!counts(swing) || swing.start <= this.announcedUntil) return;
    this.announcedUntil = swing.start;
    this.listener.onCounted(swing);
  }
}
