import { z } from 'zod';

import { poemNumberSchema } from './poem';

export const poemReferenceSchema = z.object({
  number: poemNumberSchema,
  translation: z.string(),
  commentary: z.string(),
  glosses: z.array(z.object({ word: z.string(), meaning: z.string() })),
  authorProfile: z.string(),
});

export type PoemReference = z.infer<typeof poemReferenceSchema>;
