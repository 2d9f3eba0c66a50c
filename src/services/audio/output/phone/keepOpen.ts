/**
 * Keeps a sound card from one Play to the next, for as long as it works. A kept one can die at rest, as when
 * headphones are plugged in, and says so only by refusing to start.
 * `collect` frees a closed one: it keeps ten threads and a runtime until all that held it have collected.
 */
export function keepOpen<Card extends { close(): Promise<void> }>(open: () => Card, collect: () => void) {
  let kept: Card | null = null;

  async function discard(): Promise<void> {
    if (!kept) return;
    const closing = kept.close();
    kept = null;
    await closing;
    // Once no running function holds it.
    setTimeout(collect);
  }

  /** Tries the kept card, and then a new one. A card that fails is never used again. */
  async function start(begin: (card: Card) => Promise<void>): Promise<Card> {
    const isNew = !kept;
    const card = (kept ??= open());
    try {
      await begin(card);
      return card;
    } catch (error) {
      await discard();
      if (isNew) throw error;
      return start(begin);
    }
  }

  return { start, discard, current: () => kept };
}
