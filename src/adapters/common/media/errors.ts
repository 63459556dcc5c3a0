import { UserError } from '../../../utils/errors';

export const undecodable = (part: 'sound' | 'picture', cause: unknown) =>
  new UserError(`The file’s ${part} is damaged, or in a format that this device cannot decode.`, { cause });
