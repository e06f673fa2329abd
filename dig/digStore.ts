import {EventEmitter} from 'eventemitter3';
import type {DigCard, DigState, MissCard, ResultCard} from './types';

function isSameEntry(first: DigCard, second: DigCard): boolean {
  return (
    first.sleeveId === second.sleeveId ||
    (first.itemId !== null && first.itemId === second.itemId)
  );
}

/** What the Dig screen shows. */
export class DigStore {
  /** The latest card if it was a miss. Unlike `card`, it survives a mode change. */
  lastMiss: MissCard | null = null;
  private state: DigState = {
    mode: 'cover',
    card: null,
    nextCard: null,
    checks: [],
    outline: null,
  };
  private readonly holds = new Set<{sleeveId?: string}>();
  private readonly events = new EventEmitter<'change'>();

  readonly getState = (): DigState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.events.on('change', listener);
    return () => this.events.off('change', listener);
  };

  setState(changes: Partial<DigState>): void {
    this.state = {...this.state, ...changes};
    this.events.emit('change');
  }

  /** Returns the newest version of a sleeve's card, if it is shown or waiting. */
  findCard(sleeveId: string): DigCard | undefined {
    const {card, nextCard} = this.state;
    return [nextCard, card]
      .filter(other => other !== null)
      .find(other => other.sleeveId === sleeveId);
  }

  /** Shows `card` at once, even if the current one is held. */
  showCard(card: DigCard | null, nextCard: DigCard | null = null): void {
    this.lastMiss = card?.kind === 'miss' ? card : null;
    this.setState({card, nextCard});
  }

  /** Shows the camera's `card`, which waits as `nextCard` while the current one is held. */
  offerCard(card: DigCard | null): void {
    if (this.isHeld()) {
      this.setState({nextCard: card === this.state.card ? null : card});
    } else {
      this.showCard(card);
    }
  }

  /** Shows the user's answer to `oldCard`. Another sleeve's card keeps waiting. */
  replaceCard(oldCard: DigCard, newCard: DigCard | null): void {
    const {nextCard} = this.state;
    const isWaiting = nextCard !== null && !isSameEntry(nextCard, oldCard);
    this.showCard(newCard, isWaiting ? nextCard : null);
  }

  /** Replaces the shown or waiting card of the same sleeve, if there is one. */
  updateCard(updatedCard: ResultCard): void {
    const update = (card: DigCard | null) =>
      card?.sleeveId === updatedCard.sleeveId ? updatedCard : card;
    this.setState({
      card: update(this.state.card),
      nextCard: update(this.state.nextCard),
    });
  }

  /**
   * Keeps the card on screen until the returned function is called. With
   * `sleeveId`, only that sleeve's card is held.
   */
  holdCard(sleeveId?: string): () => void {
    const hold = {sleeveId};
    this.holds.add(hold);
    return () => {
      this.holds.delete(hold);
      if (this.state.nextCard !== null) {
        this.offerCard(this.state.nextCard);
      }
    };
  }

  /** Holds `card` until `work` settles. */
  holdCardDuring<Value>(card: DigCard, work: Promise<Value>): Promise<Value> {
    return work.finally(this.holdCard(card.sleeveId));
  }

  private isHeld(): boolean {
    const {card} = this.state;
    return (
      card !== null &&
      [...this.holds].some(
        ({sleeveId}) => sleeveId === undefined || sleeveId === card.sleeveId,
      )
    );
  }
}
