export class PositionError extends Error {
  constructor(readonly reason: 'denied' | 'unavailable' | 'inaccurate') {
    super(`Device position is ${reason}`);
    this.name = 'PositionError';
  }
}
