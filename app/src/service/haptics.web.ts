import type {haptics as phone} from './haptics';

const still = (): void => {};

export const haptics: typeof phone = {
  tap: still,
  select: still,
  success: still,
  error: still,
};
