export type Clock = () => Date;

export const systemClock: Clock = () => new Date();

export function instantAfter(start: Date, milliseconds: number): string {
  return new Date(start.getTime() + milliseconds).toISOString();
}
