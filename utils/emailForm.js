import * as z from 'zod/mini';

export const emailFormSchema = z.object({
  email: z
    .string()
    .check(
      z.trim(),
      z.toLowerCase(),
      z.minLength(1, 'Enter your email address'),
      z.regex(z.regexes.email, 'Enter an email address like name@example.com'),
    ),
});
