import { z } from 'zod';

const NOT_A_TIME = 'Enter a time of day, such as 08:00.';

/** `HH:MM` on a 24-hour clock. `8:00` is taken as `08:00`. */
export const timeOfDay = z
  .string(NOT_A_TIME)
  .overwrite((typed) => typed.trim().replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, NOT_A_TIME);
