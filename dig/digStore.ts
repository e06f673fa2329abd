import {EventEmitter} from 'eventemitter3';
import type {DigCard, DigState, ResultCard} from './types';

/** What the Dig screen shows. */
export class DigStore {
  private state: DigState = {
    mode: 'cover',
    card: null,
    nextCard: null,
    checks: [],
    outline: null,
  };
  private holdCount = 0;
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

  getLatestCard(): DigCard | null {
    return this.state.nextCard ?? this.state.card;
  }

  /** The card waits as `nextCard` while the current one is held. */
  presentCard(card: DigCard | null): void {
    if (this.holdCount > 0 && this.state.card !== null && card !== null) {
      this.setState({
        nextCard: card.itemId === this.state.card.itemId ? null : card,
      });
    } else {
      this.setState({card, nextCard: null});
    }
  }

  /** Replaces the shown or waiting card that has the same journal entry. */
  updateCard(updatedCard: ResultCard): void {
    const update = (card: DigCard | null) =>
      card?.itemId === updatedCard.itemId ? updatedCard : card;
    this.setState({
      card: update(this.state.card),
      nextCard: update(this.state.nextCard),
    });
  }

  showNextCard(): void {
    this.setState({card: this.getLatestCard(), nextCard: null});
  }

  /** Keeps the current card on screen until the returned function is called. */
  holdCard(): () => void {
    this.holdCount++;
    return () => {
      this.holdCount--;
      if (this.holdCount === 0) {
        this.showNextCard();
      }
    };
  }
}
